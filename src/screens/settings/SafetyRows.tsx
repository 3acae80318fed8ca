import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Slider } from '../../components/slider/Slider';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { HEARING_LIMIT_RANGE, SAFETY_CEILING_RANGE } from '../../domain/settings';
import { useSettingsStore } from '../../hooks/useStores';
import { formatPercent } from '../../i18n/format';
import { spacing } from '../../theme/tokens';

export function SafetyRows(): ReactNode {
  const { t } = useTranslation();
  const safetyCeiling = useSettingsStore((state) => state.safetyCeiling);
  const hearingProtection = useSettingsStore((state) => state.hearingProtection);
  const hearingLimit = useSettingsStore((state) => state.hearingLimit);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.ceiling.title')}
        subtitle={t('settings.ceiling.subtitle')}
        trailing={
          <Text weight="bold" isTabular aria-hidden maxFontSizeMultiplier={1.2}>
            {formatPercent(safetyCeiling)}
          </Text>
        }
      />
      <Slider
        label={t('settings.ceiling.title')}
        value={safetyCeiling}
        valueText={formatPercent(safetyCeiling)}
        range={SAFETY_CEILING_RANGE}
        onChange={(percent) => updateSettings({ safetyCeiling: percent })}
        style={styles.slider}
      />
      <SwitchRow
        icon="ear-outline"
        title={t('settings.protection.title')}
        subtitle={t('settings.protection.subtitle', { limit: formatPercent(hearingLimit) })}
        isOn={hearingProtection}
        onChange={(isOn) => updateSettings({ hearingProtection: isOn })}
      />
      <Slider
        label={t('settings.protection.limit')}
        value={hearingLimit}
        valueText={formatPercent(hearingLimit)}
        range={HEARING_LIMIT_RANGE}
        accessibilityStep={5}
        disabled={!hearingProtection}
        onChange={(percent) => updateSettings({ hearingLimit: percent })}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The left margin aligns the slider's track with the title of the row above it.
  slider: { marginTop: -spacing.sm, marginLeft: 58, marginRight: spacing.lg },
});
