import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveBoost } from './useActiveBoost';
import { Chip } from '../../components/Chip';
import { useBoostStore, useSettingsStore } from '../../hooks/useStores';
import { formatInteger, formatPercent } from '../../i18n/format';

const PRESET_PERCENTS = [30, 60, 100, 150, 200];

export function BoostChips(): ReactNode {
  const { t } = useTranslation();
  const { percent } = useActiveBoost();
  const safetyCeiling = useSettingsStore((state) => state.safetyCeiling);
  const requestBoost = useBoostStore((state) => state.requestBoost);
  return (
    <View style={styles.row}>
      {PRESET_PERCENTS.map((presetPercent) => (
        <Chip
          key={presetPercent}
          label={formatInteger(presetPercent)}
          accessibilityLabel={formatPercent(presetPercent)}
          isSelected={percent === presetPercent}
          onPress={() => requestBoost(presetPercent)}
          style={styles.chip}
        />
      ))}
      <Chip
        label={t('boost.max')}
        isSelected={percent === safetyCeiling && !PRESET_PERCENTS.includes(percent)}
        onPress={() => requestBoost(safetyCeiling)}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  chip: { width: '15%', paddingHorizontal: 0 },
});
