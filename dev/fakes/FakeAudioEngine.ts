import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import type { FilterParameters } from '../../src/domain/sound/filter';
import type { OutputDevice } from '../../src/domain/sound/output';
import type { SpectrumFrame } from '../../src/domain/sound/spectrum';
import {
  type AudioEngine,
  type AudioSource,
  type EngineStatus,
  type GainSetting,
  type PlaybackProgress,
  POSITION_INTERVAL_MS,
  type RemoteCommand,
} from '../../src/services/audioEngine';
import { createEmitter } from '../../src/services/emitter';

/** A silent engine that records its calls and advances its position with the JavaScript timers. */
export class FakeAudioEngine implements AudioEngine {
  readonly calls: { method: keyof AudioEngine; args: unknown[] }[] = [];
  /** Loading one of these URIs reports an error. */
  readonly unplayableUris = new Set<string>();
  /** The length of the audio by URI, where it differs from the source's `durationMs`. */
  readonly audioDurationsMs = new Map<string, number>();
  readonly effects: Partial<EffectParameters & GainSetting> = {};
  source: AudioSource | null = null;
  status: EngineStatus = 'paused';
  positionMs = 0;
  fadeLevel = 1;

  private device: OutputDevice = { type: 'speaker', name: 'Phone' };
  private isPlayRequested = false;
  private isInterrupted = false;
  private positionTimer: ReturnType<typeof setInterval> | undefined;

  readonly events = {
    position: createEmitter<PlaybackProgress>(),
    status: createEmitter<EngineStatus>(),
    ended: createEmitter(),
    error: createEmitter(),
    route: createEmitter<OutputDevice>(),
    remoteCommand: createEmitter<RemoteCommand>(),
    spectrum: createEmitter<SpectrumFrame>(),
  };
  onPosition = this.events.position.subscribe;
  onStatus = this.events.status.subscribe;
  onEnded = this.events.ended.subscribe;
  onError = this.events.error.subscribe;
  onRoute = this.events.route.subscribe;
  onRemoteCommand = this.events.remoteCommand.subscribe;
  onSpectrum = this.events.spectrum.subscribe;

  load(source: AudioSource, positionMs: number): void {
    this.source = source;
    this.positionMs = positionMs;
    this.updateTransport('load', source, positionMs);
    if (!this.unplayableUris.has(source.uri)) return;
    void Promise.resolve().then(() => this.source === source && this.events.error.emit());
  }

  setArtwork(uri: string): void {
    this.recordCall('setArtwork', uri);
  }

  play(): void {
    this.isPlayRequested = true;
    this.updateTransport('play');
  }

  async pause(): Promise<void> {
    this.isPlayRequested = false;
    this.updateTransport('pause');
  }

  stop(): void {
    this.isPlayRequested = false;
    this.source = null;
    this.updateTransport('stop');
  }

  seek(positionMs: number): void {
    this.positionMs = positionMs;
    this.updateTransport('seek', positionMs);
  }

  setGain(setting: GainSetting): void {
    Object.assign(this.effects, setting);
    this.recordCall('setGain', setting);
  }

  setBands(filters: readonly FilterParameters[]): void {
    this.effects.bands = [...filters];
    this.recordCall('setBands', filters);
  }

  setBass(filter: FilterParameters): void {
    this.effects.bass = filter;
    this.recordCall('setBass', filter);
  }

  setVirtualizer(strength: number): void {
    this.effects.virtualizer = strength;
    this.recordCall('setVirtualizer', strength);
  }

  setFade(level: number, rampMs: number): void {
    this.fadeLevel = level;
    this.recordCall('setFade', level, rampMs);
  }

  getOutputDevice(): OutputDevice {
    return this.device;
  }

  /** Scripts a route change. As on Android, the effects reset and a return to the speaker pauses. */
  changeRoute(device: OutputDevice): void {
    if (device.type === 'speaker' && this.device.type !== 'speaker') void this.pause();
    Object.assign(this.effects, { gain: 1, preampDb: 0, bands: [], virtualizer: 0 });
    if (this.effects.bass) this.effects.bass = { ...this.effects.bass, gainDb: 0 };
    this.device = device;
    this.events.route.emit(device);
  }

  /** Scripts the start or the end of a call or an alarm. */
  setInterrupted(isInterrupted: boolean): void {
    this.isInterrupted = isInterrupted;
    this.updateStatus();
  }

  protected recordCall(method: keyof AudioEngine, ...args: unknown[]): void {
    this.calls.push({ method, args });
  }

  protected updateStatus(): void {
    const isReady = this.source && !this.unplayableUris.has(this.source.uri) && !this.isInterrupted;
    const requestedStatus = isReady ? 'playing' : 'waiting';
    this.status = this.isPlayRequested ? requestedStatus : 'paused';
    clearInterval(this.positionTimer);
    if (this.status === 'playing') {
      this.positionTimer = setInterval(() => this.advancePosition(), POSITION_INTERVAL_MS);
    }
    // A native engine reports its status after the command has returned.
    void Promise.resolve().then(() => this.events.status.emit(this.status));
  }

  private updateTransport(method: keyof AudioEngine, ...args: unknown[]): void {
    this.recordCall(method, ...args);
    this.updateStatus();
  }

  private advancePosition(): void {
    if (!this.source) return;
    const durationMs = this.audioDurationsMs.get(this.source.uri) ?? this.source.durationMs;
    this.positionMs += POSITION_INTERVAL_MS;
    if (this.positionMs < durationMs) {
      this.events.position.emit({ positionMs: this.positionMs, durationMs });
    } else {
      clearInterval(this.positionTimer);
      this.events.ended.emit();
    }
  }
}
