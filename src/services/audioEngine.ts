import type { Unsubscribe } from './subscription';
import type { FilterParameters } from '../domain/sound/filter';
import type { OutputDevice } from '../domain/sound/output';
import type { SpectrumFrame } from '../domain/sound/spectrum';

/** The interval of position events during playback, also with the screen off. */
export const POSITION_INTERVAL_MS = 500;

/** A file to play, with the metadata for the notification and the lock screen. */
export interface AudioSource {
  uri: string;
  title: string;
  artist: string;
  durationMs: number;
}

export interface PlaybackProgress {
  positionMs: number;
  /** The duration that the player has read from the file, or 0 when it has none. */
  durationMs: number;
}

export interface GainSetting {
  /** The effective gain, 0..2. The chain applies the part above 1, player volume the part below. */
  gain: number;
  /** Attenuation ahead of the filters, 0 or negative. */
  preampDb: number;
  /** The duration of a rise in level. A decrease always applies at once. */
  rampMs: number;
}

/** 'waiting' means that playback resumes by itself: it is buffering, or a call or alarm is active. */
export type EngineStatus = 'playing' | 'waiting' | 'paused';

export type RemoteCommand =
  | { type: 'play' | 'pause' | 'playPause' | 'stop' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number };

/**
 * The in-app player and its effect chain. It holds one source at a time.
 *
 * Commands run in call order and never throw; a source that cannot play is reported through
 * `onError`. Events from before the latest `load` or `seek` are not delivered.
 */
export interface AudioEngine {
  /** Replaces the source and keeps the play or pause state. */
  load(source: AudioSource, positionMs: number): void;
  /** Sets the notification artwork of the loaded source. */
  setArtwork(uri: string): void;
  play(): void;
  /** Resolves when the player has paused. */
  pause(): Promise<void>;
  /** Pauses, unloads the source and removes the notification. */
  stop(): void;
  seek(positionMs: number): void;

  // Calls to these four setters in one tick reach the audio thread together. A route change resets
  // them to neutral natively, so an `onRoute` listener must set all four again.
  setGain(setting: GainSetting): void;
  setBands(filters: readonly FilterParameters[]): void;
  setBass(filter: FilterParameters): void;
  /** `strength` is in 0..1. */
  setVirtualizer(strength: number): void;

  /** Moves the multiplier on player volume linearly to `level` (0..1) over `rampMs`. */
  setFade(level: number, rampMs: number): void;

  getOutputDevice(): OutputDevice;

  onPosition(listener: (progress: PlaybackProgress) => void): Unsubscribe;
  /** Reports each status change, and 'playing' whenever a newly loaded source starts. */
  onStatus(listener: (status: EngineStatus) => void): Unsubscribe;
  onEnded(listener: () => void): Unsubscribe;
  /** Reports, at most once per `load`, that the source is missing or cannot be decoded. */
  onError(listener: () => void): Unsubscribe;
  onRoute(listener: (device: OutputDevice) => void): Unsubscribe;
  /** Commands from the notification, the lock screen and headset buttons. */
  onRemoteCommand(listener: (command: RemoteCommand) => void): Unsubscribe;
  /** At most 30 frames a second. The analyzer runs only while a listener is registered. */
  onSpectrum(listener: (frame: SpectrumFrame) => void): Unsubscribe;
}
