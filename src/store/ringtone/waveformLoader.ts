import {
  countPeaks,
  findMissingSpan,
  findNextSpan,
  getPeakIntervalMs,
  getVisibleSpan,
  OVERVIEW_PEAK_COUNT,
  type Peaks,
  type PeakSpan,
} from '../../domain/ringtone/waveform';
import type { RingtoneService } from '../../services/ringtoneService';

/** Each overview peak samples this much audio, so the overview's cost is the same for any duration. */
const OVERVIEW_WINDOW_MS = 400;

export interface Waveform {
  /** The peaks of the zoomed view, indexed from the start of the source. */
  peaks: Peaks;
  overviewPeaks: Peaks;
  /** The largest peak decoded so far. */
  maxPeak: number;
  isUndecodable: boolean;
}

export interface WaveformLoader {
  setViewport(startMs: number): void;
  cancelLoading(): void;
}

/** Decodes the overview with one decoder, and the peaks in and near the viewport with another. */
export function startWaveformLoader(
  ringtoneService: RingtoneService,
  { sourceUri, durationMs }: { sourceUri: string; durationMs: number },
  onChange: (changes: Partial<Waveform>) => void,
): WaveformLoader {
  const peaks = Array<number | null>(countPeaks(durationMs)).fill(null);
  const overviewPeaks: number[] = [];
  const loaderController = new AbortController();
  let spanController: AbortController | null = null;
  let visibleSpan = getVisibleSpan(0, durationMs);
  /** The index of the next peak of the running request. */
  let nextIndex = 0;
  let maxPeak = 0;

  function addOverviewPeaks(newPeaks: number[]): void {
    overviewPeaks.push(...newPeaks);
    maxPeak = Math.max(maxPeak, ...newPeaks);
    onChange({ overviewPeaks: [...overviewPeaks], maxPeak });
  }

  function addPeaks(newPeaks: number[]): void {
    peaks.splice(nextIndex, newPeaks.length, ...newPeaks);
    nextIndex += newPeaks.length;
    maxPeak = Math.max(maxPeak, ...newPeaks);
    onChange({ peaks: [...peaks], maxPeak });
  }

  async function loadOverview(): Promise<void> {
    const intervalMs = durationMs / OVERVIEW_PEAK_COUNT;
    const windowMs = Math.min(intervalMs, OVERVIEW_WINDOW_MS);
    const request = { sourceUri, startMs: 0, intervalMs, windowMs, count: OVERVIEW_PEAK_COUNT };
    try {
      await ringtoneService.readPeaks(request, addOverviewPeaks, loaderController.signal);
    } catch {
      // A file that is damaged further on can still be trimmed before the damage.
      if (overviewPeaks.length > 0 || loaderController.signal.aborted) return;
      cancelLoading();
      onChange({ isUndecodable: true });
    }
  }

  async function loadSpan({ startIndex, endIndex }: PeakSpan, signal: AbortSignal): Promise<void> {
    const intervalMs = getPeakIntervalMs(durationMs);
    const count = endIndex - startIndex;
    const startMs = startIndex * intervalMs;
    nextIndex = startIndex;
    try {
      const request = { sourceUri, startMs, intervalMs, windowMs: intervalMs, count };
      await ringtoneService.readPeaks(request, addPeaks, signal);
    } catch {
      // The damaged interval shows as silence, and the next request begins after it.
      if (!signal.aborted && nextIndex < endIndex) addPeaks([0]);
    }
  }

  async function loadMissingPeaks(): Promise<void> {
    let span = findNextSpan(peaks, visibleSpan);
    while (span && !loaderController.signal.aborted) {
      spanController = new AbortController();
      await loadSpan(span, spanController.signal);
      span = findNextSpan(peaks, visibleSpan);
    }
    spanController = null;
  }

  function setViewport(startMs: number): void {
    visibleSpan = getVisibleSpan(startMs, durationMs);
    const isDecodingVisible =
      nextIndex >= visibleSpan.startIndex && nextIndex < visibleSpan.endIndex;
    if (!spanController) void loadMissingPeaks();
    else if (!isDecodingVisible && findMissingSpan(peaks, visibleSpan)) spanController.abort();
  }

  function cancelLoading(): void {
    loaderController.abort();
    spanController?.abort();
  }

  void loadMissingPeaks();
  void loadOverview();
  return { setViewport, cancelLoading };
}
