import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { TabParams } from './routes';
import { Icon } from '../components/Icon';
import { ScalingPressable } from '../components/ScalingPressable';
import { Text } from '../components/Text';
import { useTheme } from '../hooks/useTheme';
import { colors, durationsMs, radii, sizes } from '../theme/tokens';

const TABS = {
  Boost: { icon: 'volume-high', labelKey: 'common.tabs.boost' },
  Equalizer: { icon: 'options', labelKey: 'common.tabs.equalizer' },
  Library: { icon: 'library', labelKey: 'common.tabs.library' },
  Player: { icon: 'disc', labelKey: 'common.tabs.player' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

/** The width that five touch targets leave in a 360 dp tab bar. */
const MAX_LABEL_WIDTH = 96;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  isInRail: boolean;
  onPress(): void;
}

export function TabButton({ name, isSelected, isInRail, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { accentLight } = useTheme();
  const { icon, labelKey } = TABS[name];

  const progress = useDerivedValue(() =>
    withTiming(isSelected ? 1 : 0, { duration: durationsMs.transition }),
  );
  const growthStyle = useAnimatedStyle(() => ({ maxWidth: MAX_LABEL_WIDTH * progress.get() }));
  const capsuleStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const label = (
    <Text
      variant="secondary"
      weight="bold"
      color={colors.textOnAccent}
      aria-hidden
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={!isInRail && styles.barLabel}
    >
      {t(labelKey)}
    </Text>
  );
  return (
    <ScalingPressable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, !isInRail && styles.barButton]}
    >
      <Animated.View style={[styles.capsule, { backgroundColor: accentLight }, capsuleStyle]} />
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        color={isSelected ? colors.textOnAccent : colors.textMuted}
      />
      {isInRail && isSelected && label}
      {!isInRail && <Animated.View style={[styles.labelFrame, growthStyle]}>{label}</Animated.View>}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  barButton: {
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    paddingHorizontal: 13,
  },
  capsule: { position: 'absolute', inset: 0, borderRadius: radii.card },
  labelFrame: { flexShrink: 1, overflow: 'hidden' },
  barLabel: { marginLeft: 6, marginRight: 2 },
});
