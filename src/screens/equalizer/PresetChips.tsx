import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { PresetPicker } from '../../components/sound/PresetPicker';
import { useEqualizerStore, useProfileStore } from '../../hooks/useStores';
import { formatPresetName } from '../../i18n/format';
import { spacing } from '../../theme/tokens';

/** The chip that opens the picker, followed by one chip for each preset. */
export function PresetChips({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.activeProfile);
  const presets = useEqualizerStore((state) => state.presets);
  const selectPreset = useEqualizerStore((state) => state.selectPreset);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = profile.eqPresetId === null;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        <Chip
          label={t(isCustom ? 'common.presets.custom' : 'equalizer.presets.title')}
          accessibilityLabel={t('equalizer.presets.open')}
          trailingIcon="chevron-down"
          isSelected={isCustom}
          disabled={disabled}
          onPress={() => setIsPickerOpen(true)}
        />
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            label={formatPresetName(preset)}
            isSelected={preset.id === profile.eqPresetId}
            disabled={disabled}
            onPress={() => selectPreset(preset.id)}
            style={styles.presetChip}
          />
        ))}
      </ScrollView>
      <PresetPicker
        isOpen={isPickerOpen}
        profile={profile}
        onSelect={selectPreset}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll through the column's gutters.
  row: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  presetChip: { maxWidth: 200 },
});
