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

/** The selected tab's additional width, in widths of an unselected tab. */
const SELECTED_GROWTH = 1.6;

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
  const growthStyle = useAnimatedStyle(() => ({
    flexGrow: isInRail ? 0 : 1 + SELECTED_GROWTH * progress.get(),
  }));
  const capsuleStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[!isInRail && styles.barSlot, growthStyle]}>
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
        {isSelected && (
          <Text
            variant="secondary"
            weight="bold"
            color={colors.textOnAccent}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {t(labelKey)}
          </Text>
        )}
      </ScalingPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  barSlot: { flexBasis: 0, alignItems: 'center' },
  button: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  barButton: { maxWidth: '100%', flexDirection: 'row', gap: 6, paddingHorizontal: 13 },
  capsule: { position: 'absolute', inset: 0, borderRadius: radii.card },
  label: { flexShrink: 1 },
});
