import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionGroup } from './OptionGroup';
import { PresetThumbnail } from './PresetThumbnail';
import { BUILT_IN_PRESETS, type EqPreset, type UserPreset } from '../../domain/sound/presets';
import { findProfilePreset, type OutputProfile } from '../../domain/sound/profile';
import { useEqualizerStore } from '../../hooks/useStores';
import { formatPresetName } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { SheetOption } from '../sheet/SheetOption';

interface PresetListProps {
  profile: OutputProfile;
  /** A null `presetId` is the profile's custom values. */
  onSelect(presetId: string | null): void;
  onRename(preset: UserPreset): void;
  onDelete(preset: UserPreset): void;
}

export function PresetList({ profile, onSelect, onRename, onDelete }: PresetListProps): ReactNode {
  const { t } = useTranslation();
  const presets = useEqualizerStore((state) => state.presets);
  const selectedPreset = findProfilePreset(profile, presets);
  const userPresets = presets.filter((preset) => !preset.builtIn);

  function renderOption(preset: EqPreset | null): ReactNode {
    const isSelected = preset === selectedPreset;
    const { gainsDb } = preset ?? profile.customValues;
    return (
      <SheetOption
        key={preset?.id}
        label={formatPresetName(preset)}
        description={preset ? undefined : t('equalizer.presets.customDescription')}
        leading={<PresetThumbnail gainsDb={gainsDb} isSelected={isSelected} />}
        isSelected={isSelected}
        onPress={() => onSelect(preset?.id ?? null)}
      />
    );
  }

  function renderUserPreset(preset: UserPreset): ReactNode {
    return (
      <View key={preset.id} style={styles.userPreset}>
        <View style={styles.option}>{renderOption(preset)}</View>
        <IconButton
          icon="create-outline"
          color={colors.textMuted}
          label={t('equalizer.presets.rename', { name: preset.name })}
          onPress={() => onRename(preset)}
        />
        <IconButton
          icon="trash-outline"
          color={colors.textMuted}
          label={t('equalizer.presets.delete', { name: preset.name })}
          onPress={() => onDelete(preset)}
        />
      </View>
    );
  }

  return (
    <>
      {renderOption(null)}
      {userPresets.length > 0 && (
        <OptionGroup title={t('equalizer.presets.userPresets')}>
          {userPresets.map(renderUserPreset)}
        </OptionGroup>
      )}
      <OptionGroup title={t('equalizer.presets.builtInPresets')}>
        {BUILT_IN_PRESETS.map(renderOption)}
      </OptionGroup>
    </>
  );
}

const styles = StyleSheet.create({
  userPreset: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  option: { flex: 1 },
});
