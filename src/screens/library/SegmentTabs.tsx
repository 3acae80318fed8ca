import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ScalingPressable } from '../../components/ScalingPressable';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { colors, durationsMs, radii, sizes, spacing } from '../../theme/tokens';

const SEGMENTS = ['tracks', 'albums', 'playlists', 'favorites'] as const;
export type Segment = (typeof SEGMENTS)[number];

interface SegmentTabProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function SegmentTab({ label, isSelected, onPress }: SegmentTabProps): ReactNode {
  const { accent } = useTheme();
  const underlineStyle = useAnimatedStyle(() => {
    const timing = { duration: durationsMs.transition };
    return {
      opacity: withTiming(isSelected ? 1 : 0, timing),
      transform: [{ scaleX: withTiming(isSelected ? 1 : 0.3, timing) }],
    };
  });
  return (
    <ScalingPressable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Text
        weight="bold"
        color={isSelected ? colors.text : colors.textMuted}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      <Animated.View style={[styles.underline, { backgroundColor: accent }, underlineStyle]} />
    </ScalingPressable>
  );
}

export interface SegmentTabsProps {
  selectedSegment: Segment;
  onSelect(segment: Segment): void;
}

export function SegmentTabs({ selectedSegment, onSelect }: SegmentTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="tablist"
      testID="segments"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.tabsContent}
    >
      {SEGMENTS.map((segment) => (
        <SegmentTab
          key={segment}
          label={t(`library.segments.${segment}`)}
          isSelected={segment === selectedSegment}
          onPress={() => onSelect(segment)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0 },
  tabsContent: { paddingHorizontal: spacing.gutter - spacing.md },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  underline: { height: 4, borderRadius: radii.pill },
});
