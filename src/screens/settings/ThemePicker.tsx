import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { PageGlow } from '../../components/PageGlow';
import { ScalingPressable } from '../../components/ScalingPressable';
import { Text } from '../../components/Text';
import { THEME_NAMES, type ThemeName } from '../../domain/settings';
import { useHasLargeFont } from '../../hooks/useHasLargeFont';
import { useSettingsStore } from '../../hooks/useStores';
import { THEMES } from '../../theme/themes';
import { colors, spacing } from '../../theme/tokens';

const DIAL_ARC_PATH = 'M-8.5 8.5A12 12 0 1 1 8.5 8.5';
/** A preview is small, so its glow extends further than a page's. */
const PREVIEW_GLOW_STOPS = [0, 0.3, 0.9] as const;

function ThemeOption({ themeName }: { themeName: ThemeName }): ReactNode {
  const { t } = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const isSelected = useSettingsStore((state) => state.theme === themeName);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const label = t(`settings.themes.${themeName}`);
  const theme = THEMES[themeName];
  const glow = theme.glow && { ...theme.glow, stops: PREVIEW_GLOW_STOPS };
  const borderColor = isSelected ? theme.accent : colors.outline;

  return (
    <ScalingPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => updateSettings({ theme: themeName })}
      style={[styles.option, hasLargeFont && styles.wideOption]}
    >
      <View style={[styles.preview, { backgroundColor: theme.background, borderColor }]}>
        <PageGlow theme={{ ...theme, glow }} />
        <Svg width={32} height={32} viewBox="-16 -16 32 32" fill="none" style={styles.dial}>
          <Circle r={12} stroke={colors.track} strokeWidth={3.5} />
          <Path d={DIAL_ARC_PATH} stroke={theme.accent} strokeWidth={3.5} strokeLinecap="round" />
        </Svg>
        {isSelected && <Icon name="checkmark" size={14} />}
      </View>
      <Text
        variant="secondary"
        color={isSelected ? colors.text : colors.textMuted}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={!hasLargeFont && styles.compactName}
      >
        {/* One word per line keeps an option as narrow as its longest word. */}
        {label.replaceAll(' ', '\n')}
      </Text>
    </ScalingPressable>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.picker}>
      {THEME_NAMES.map((themeName) => (
        <ThemeOption key={themeName} themeName={themeName} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  option: { alignItems: 'center', gap: 6 },
  wideOption: { minWidth: '30%', marginBottom: spacing.sm },
  preview: {
    width: 52,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    overflow: 'hidden',
  },
  dial: { position: 'absolute' },
  // The overhang keeps the previews evenly spaced when a name is wider than its preview.
  compactName: { marginHorizontal: -spacing.sm, fontSize: 11 },
});
