import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StrobeBackdrop } from './StrobeBackdrop';
import { Button } from '../../components/Button';
import { PlayPauseButton, SkipButton } from '../../components/track/TransportButtons';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';
import { spacing } from '../../theme/tokens';

/** The transport buttons, or a link to the library while the queue is empty. */
export function PartyTransport(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const track = useCurrentTrack();
  return (
    <StrobeBackdrop style={styles.row}>
      {track ? (
        <>
          <SkipButton direction="previous" iconSize={24} />
          <PlayPauseButton iconSize={42} />
          <SkipButton direction="next" iconSize={24} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="musical-notes-outline"
          label={t('party.chooseSong')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      )}
    </StrobeBackdrop>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', gap: spacing.xxl },
});
