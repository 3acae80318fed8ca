import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { IconButton } from '../../components/IconButton';
import { usePreviewPosition } from '../../components/ringtone/usePreviewPosition';
import { getLengthMs, type RingtoneClip } from '../../domain/ringtone/clip';
import { useClipPreviewStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme/tokens';

const RING_WIDTH = 2.5;
const RING_CENTER = sizes.touchTarget / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function ProgressRing({ lengthMs }: { lengthMs: number }): ReactNode {
  const { accent } = useTheme();
  const positionMs = usePreviewPosition();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - positionMs.get() / lengthMs),
  }));
  return (
    <View style={styles.ring}>
      <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
        <AnimatedCircle
          cx={RING_CENTER}
          cy={RING_CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={accent}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

export function ClipPlayButton({ clip }: { clip: RingtoneClip }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const isPlaying = useClipPreviewStore((state) => state.sourceUri === clip.outputUri);
  const previewClip = useClipPreviewStore((state) => state.previewClip);
  const stopPreview = useClipPreviewStore((state) => state.stopPreview);
  return (
    <View>
      {isPlaying && <ProgressRing lengthMs={getLengthMs(clip)} />}
      <IconButton
        variant="round"
        icon={isPlaying ? 'stop' : 'play'}
        iconSize={20}
        color={accent}
        label={t(isPlaying ? 'ringtone.list.stop' : 'ringtone.list.play', { name: clip.name })}
        onPress={isPlaying ? stopPreview : () => previewClip(clip)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
