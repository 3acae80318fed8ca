import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RepeatButton, ShuffleButton } from './ModeButtons';
import { SeekBar } from './SeekBar';
import { SleepTimerButton } from './sleepTimer/SleepTimerButton';
import { IconButton } from '../../components/IconButton';
import { FavoriteButton } from '../../components/track/FavoriteButton';
import { PlayPauseButton, SkipButton } from '../../components/track/TransportButtons';
import type { Track } from '../../domain/track';
import { sizes, spacing } from '../../theme/tokens';

/** A shorter window gives the space between the rows to the deck. */
const TALL_WINDOW_HEIGHT = 740;

interface PlayerControlsProps {
  track: Track;
  showsLyrics: boolean;
  onToggleLyrics(): void;
}

/** The seek bar, the transport row and the four round actions. */
export function PlayerControls({
  track,
  showsLyrics,
  onToggleLyrics,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.controls, isWindowTall && styles.tallControls]}>
      <SeekBar />
      <View style={styles.transport}>
        <ShuffleButton />
        <SkipButton direction="previous" iconSize={28} />
        <PlayPauseButton iconSize={56} />
        <SkipButton direction="next" iconSize={28} />
        <RepeatButton />
      </View>
      <View testID="player-actions" style={styles.actions}>
        <FavoriteButton track={track} variant="round" />
        <IconButton
          variant="round"
          icon={showsLyrics ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
          label={t('lyrics.title')}
          isSelected={showsLyrics}
          onPress={onToggleLyrics}
        />
        <SleepTimerButton />
        <IconButton
          variant="round"
          icon="list"
          label={t('player.queue')}
          onPress={() => navigation.navigate('Queue')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  tallControls: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: spacing.xs },
});
