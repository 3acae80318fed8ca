import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { isShuffled } from '../../domain/player/queue';
import { useQueueStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { colors, radii, spacing } from '../../theme/tokens';

const ICON_SIZE = 24;
const DOT_SIZE = 4;
const BADGE_SIZE = 16;

/** Marks an active mode, so that its state does not depend on color. */
function ActiveDot(): ReactNode {
  const { accent } = useTheme();
  return <View style={[styles.marker, styles.dot, { backgroundColor: accent }]} />;
}

function RepeatOneBadge(): ReactNode {
  const { accent } = useTheme();
  return (
    <View aria-hidden style={[styles.marker, styles.badge, { backgroundColor: accent }]}>
      <Text variant="secondary" weight="bold" color={colors.textOnAccent} allowFontScaling={false}>
        1
      </Text>
    </View>
  );
}

export function ShuffleButton(): ReactNode {
  const { t } = useTranslation();
  const isActive = useQueueStore((state) => isShuffled(state.queue));
  const toggleShuffle = useQueueStore((state) => state.toggleShuffle);
  return (
    <View>
      <IconButton
        icon="shuffle"
        iconSize={ICON_SIZE}
        color={colors.textMuted}
        label={t('player.shuffle')}
        isSelected={isActive}
        onPress={toggleShuffle}
      />
      {isActive && <ActiveDot />}
    </View>
  );
}

export function RepeatButton(): ReactNode {
  const { t } = useTranslation();
  const repeat = useQueueStore((state) => state.repeat);
  const cycleRepeatMode = useQueueStore((state) => state.cycleRepeatMode);
  const isActive = repeat !== 'off';
  return (
    <View>
      <IconButton
        icon="repeat"
        iconSize={ICON_SIZE}
        color={colors.textMuted}
        label={t(`player.repeat.${repeat}`)}
        isSelected={isActive}
        onPress={cycleRepeatMode}
      />
      {isActive && <ActiveDot />}
      {repeat === 'one' && <RepeatOneBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', borderRadius: radii.pill, pointerEvents: 'none' },
  dot: { bottom: spacing.xs, width: DOT_SIZE, height: DOT_SIZE, alignSelf: 'center' },
  badge: {
    top: spacing.xs,
    right: 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
