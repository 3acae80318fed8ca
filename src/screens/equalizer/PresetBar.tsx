import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PresetChips } from './PresetChips';
import { Chip } from '../../components/Chip';
import { PresetPicker } from '../../components/sound/PresetPicker';
import { useEqualizerStore, useProfileStore } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';

/** The chip that opens the picker, followed by the preset chips. */
export function PresetBar({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.activeProfile);
  const selectPreset = useEqualizerStore((state) => state.selectPreset);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = profile.eqPresetId === null;
  return (
    <View style={styles.bar}>
      <Chip
        label={t(isCustom ? 'common.presets.custom' : 'equalizer.presets.title')}
        accessibilityLabel={t('equalizer.presets.open')}
        trailingIcon="chevron-down"
        isSelected={isCustom}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
      />
      <PresetChips disabled={disabled} />
      <PresetPicker
        isOpen={isPickerOpen}
        profile={profile}
        onSelect={selectPreset}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
});
