import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Track } from '../../domain/track';
import { useLibraryStore } from '../../hooks/useStores';
import { durationsMs } from '../../theme/tokens';
import { IconButton } from '../IconButton';

const PEAK_SCALE = 1.25;
const RETURN_SPRING = { mass: 1, stiffness: 400, damping: 14 };

interface FavoriteButtonProps {
  track: Track;
  variant?: 'bare' | 'round';
}

export function FavoriteButton({ track, variant }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const toggleFavorite = useLibraryStore((state) => state.toggleFavorite);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    toggleFavorite(track.id);
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: durationsMs.press }),
        withSpring(1, RETURN_SPRING),
      ),
    );
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={track.isFavorite ? 'heart' : 'heart-outline'}
        label={t('common.playback.favorite')}
        variant={variant}
        isSelected={track.isFavorite}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
