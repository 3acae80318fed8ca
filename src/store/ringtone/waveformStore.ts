import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from '../storeContext';
import { startWaveformLoader, type Waveform, type WaveformLoader } from './waveformLoader';

const EMPTY_WAVEFORM: Waveform = { peaks: [], overviewPeaks: [], maxPeak: 0, isUndecodable: false };

interface WaveformState extends Waveform {
  /** Starts decoding with the viewport at the start of the source. */
  openWaveform(sourceUri: string, durationMs: number): void;
  /** Gives priority to the peaks of the viewport that begins at `startMs`. */
  setViewport(startMs: number): void;
  /** Cancels decoding and discards the peaks. */
  closeWaveform(): void;
}

export type WaveformStore = StoreApi<WaveformState>;

export function createWaveformStore({ services }: StoreContext): WaveformStore {
  let loader: WaveformLoader | null = null;

  return createStore((set, get) => ({
    ...EMPTY_WAVEFORM,
    openWaveform(sourceUri, durationMs) {
      get().closeWaveform();
      loader = startWaveformLoader(services.ringtoneService, { sourceUri, durationMs }, set);
    },
    setViewport: (startMs) => loader?.setViewport(startMs),
    closeWaveform() {
      loader?.cancelLoading();
      loader = null;
      set(EMPTY_WAVEFORM);
    },
  }));
}
