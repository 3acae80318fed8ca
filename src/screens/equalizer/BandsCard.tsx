import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BandChart } from './BandChart';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ROUTE_ICONS } from '../../components/routeIcons';
import { useProfileLabels } from '../../components/sound/useProfileLabels';
import { Text } from '../../components/Text';
import { FLAT_PRESET_ID } from '../../domain/sound/presets';
import { useEqualizerStore, useProfileStore, useSettingsStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { applyAlpha, colors, radii, spacing } from '../../theme/tokens';

/** At a font scale of 1. With less width for the titles, the action moves to its own line. */
const MIN_TITLES_WIDTH = 90;

interface CardHeaderProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle: string;
  action: ButtonProps;
}

function CardHeader({ icon, iconColor, title, subtitle, action }: CardHeaderProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <IconTile icon={icon} color={iconColor} />
      <View style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}>
        <Text variant="section" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color={colors.textMuted}>
          {subtitle}
        </Text>
      </View>
      <Button variant="text" {...action} />
    </View>
  );
}

function PresetHeader(): ReactNode {
  const { t } = useTranslation();
  const { accentLight } = useTheme();
  const profile = useProfileStore((state) => state.activeProfile);
  const selectPreset = useEqualizerStore((state) => state.selectPreset);
  const { presetName, profileCaption } = useProfileLabels(profile);
  return (
    <CardHeader
      icon={ROUTE_ICONS[profile.route]}
      iconColor={accentLight}
      title={presetName}
      subtitle={profileCaption}
      action={{
        label: t('equalizer.reset'),
        disabled: profile.eqPresetId === FLAT_PRESET_ID,
        onPress: () => selectPreset(FLAT_PRESET_ID),
      }}
    />
  );
}

function OffHeader(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <CardHeader
      icon="power-outline"
      title={t('equalizer.offTitle')}
      subtitle={t('equalizer.offDescription')}
      action={{ label: t('equalizer.turnOn'), onPress: () => updateSettings({ eqEnabled: true }) }}
    />
  );
}

export function BandsCard({ disabled }: { disabled: boolean }): ReactNode {
  const { accent } = useTheme();
  return (
    <Card style={styles.card}>
      {!disabled && (
        <LinearGradient
          colors={[applyAlpha(accent, 0.09), applyAlpha(accent, 0)]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {disabled ? <OffHeader /> : <PresetHeader />}
      <BandChart disabled={disabled} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderRadius: radii.hero,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flexGrow: 1, marginLeft: spacing.md },
});
