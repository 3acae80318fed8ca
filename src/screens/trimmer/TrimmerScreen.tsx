import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TrimEditor } from './TrimEditor';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { MIN_CLIP_MS } from '../../domain/ringtone/clip';
import { useLibraryStore, useWaveformStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

export function TrimmerScreen({ route, navigation }: RootScreenProps<'Trimmer'>): ReactNode {
  const { t } = useTranslation();
  const track = useLibraryStore((state) => state.getTrack(route.params.trackId));
  const isUndecodable = useWaveformStore((state) => state.isUndecodable);
  const openWaveform = useWaveformStore((state) => state.openWaveform);
  const closeWaveform = useWaveformStore((state) => state.closeWaveform);
  const durationMs = track?.durationMs ?? 0;
  const sourceUri = track?.isAvailable && durationMs >= MIN_CLIP_MS ? track.uri : null;

  useEffect(() => {
    if (sourceUri === null) return;
    openWaveform(sourceUri, durationMs);
    return closeWaveform;
  }, [closeWaveform, durationMs, openWaveform, sourceUri]);

  // The media store reports a duration of 0 for a file that it cannot parse.
  const error = durationMs > 0 && durationMs < MIN_CLIP_MS ? 'tooShort' : 'unreadable';
  return (
    <Screen>
      <StackHeader title={t('ringtone.title')} />
      {track && sourceUri !== null && !isUndecodable ? (
        // The key resets the range when a scan finds that the file has changed.
        <TrimEditor key={`${sourceUri} ${durationMs}`} track={track} />
      ) : (
        <EmptyState
          icon={error === 'tooShort' ? 'timer-outline' : 'alert-circle-outline'}
          title={t(`ringtone.errors.${error}.title`)}
          message={t(`ringtone.errors.${error}.message`)}
          action={{ label: t('ringtone.errors.chooseAnother'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
