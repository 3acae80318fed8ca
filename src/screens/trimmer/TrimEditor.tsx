import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ClipLength } from './ClipLength';
import { EdgeSteppers } from './EdgeSteppers';
import { TrimActions } from './TrimActions';
import { TrimLayout } from './TrimLayout';
import { useTrim } from './useTrim';
import { WaveformCard } from './WaveformCard';
import { Card } from '../../components/Card';
import { useStopPreviewOnBlur } from '../../components/ringtone/useStopPreviewOnBlur';
import { SwitchRow } from '../../components/SwitchRow';
import { TrackCard } from '../../components/track/TrackCard';
import { formatDuration } from '../../domain/duration';
import type { Track } from '../../domain/track';
import { useClipPreviewStore, useWaveformStore } from '../../hooks/useStores';
import { formatArtist, joinDetails } from '../../i18n/format';

/** Below this window height, the clip length moves into the track card. */
const COMPACT_HEIGHT = 720;

export function TrimEditor({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const setViewport = useWaveformStore((state) => state.setViewport);
  const stopPreview = useClipPreviewStore((state) => state.stopPreview);
  const [fadeIn, setFadeIn] = useState(false);
  const trim = useTrim(track.durationMs);
  const { range, viewportStartMs } = trim;

  useEffect(() => setViewport(viewportStartMs), [setViewport, viewportStartMs]);
  // An edit ends the preview, which would otherwise play a different clip from the one shown.
  useEffect(() => stopPreview, [fadeIn, range.endMs, range.startMs, stopPreview]);
  useStopPreviewOnBlur();

  const clipLength = <ClipLength range={range} isCompact={isCompact} />;
  return (
    <TrimLayout
      summary={
        <>
          <TrackCard
            track={track}
            details={joinDetails(formatArtist(track), formatDuration(track.durationMs))}
            trailing={isCompact && clipLength}
          />
          {!isCompact && clipLength}
        </>
      }
      editor={
        <>
          <WaveformCard trim={trim} />
          <EdgeSteppers trim={trim} />
        </>
      }
      options={
        <Card>
          <SwitchRow
            icon="trending-up"
            title={t('ringtone.fadeIn')}
            subtitle={t('ringtone.fadeInDescription')}
            isOn={fadeIn}
            onChange={setFadeIn}
          />
        </Card>
      }
      actions={<TrimActions track={track} options={{ ...range, fadeIn }} />}
    />
  );
}
