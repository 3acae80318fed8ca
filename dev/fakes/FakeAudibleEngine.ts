import { FakeAudioEngine } from './FakeAudioEngine';
import { clamp, convertDbToGain, convertGainToDb } from '../../src/domain/math';
import { BAND_FREQUENCIES_HZ } from '../../src/domain/sound/equalizer';
import { SPECTRUM_BAND_COUNT } from '../../src/domain/sound/spectrum';
import type { AudioEngine } from '../../src/services/audioEngine';
import { synthesizeLoop } from '../samples/synthesizeLoop';

const SPECTRUM_INTERVAL_MS = 34;

/** Makes the fake audible with built-in Web Audio nodes. It does not sound like the phone's chain. */
export class FakeAudibleEngine extends FakeAudioEngine {
  private readonly context = new AudioContext();
  private readonly input = new GainNode(this.context);
  /** One node for the bass shelf and one for each band. */
  private readonly filters = Array.from(
    { length: 1 + BAND_FREQUENCIES_HZ.length },
    () => new BiquadFilterNode(this.context, { type: 'peaking' }),
  );
  private readonly analyser = new AnalyserNode(this.context, {
    smoothingTimeConstant: 0.5,
    maxDecibels: -5,
  });
  private player: AudioBufferSourceNode | undefined;

  constructor() {
    super();
    const limiter = new DynamicsCompressorNode(this.context, { threshold: -3, knee: 0, ratio: 20 });
    const nodes = [...this.filters, limiter, this.analyser, this.context.destination];
    nodes.reduce<AudioNode>((previous, node) => previous.connect(node), this.input);
    setInterval(() => this.emitSpectrum(), SPECTRUM_INTERVAL_MS);
  }

  protected override recordCall(method: keyof AudioEngine, ...args: unknown[]): void {
    super.recordCall(method, ...args);
    const { gain = 1, preampDb = 0, bands = [], bass } = this.effects;
    const level = gain * convertDbToGain(preampDb) * this.fadeLevel;
    this.input.gain.setTargetAtTime(level, this.context.currentTime, 0.1);
    [bass, ...bands].forEach((filter, index) => {
      const node = this.filters[index];
      if (!filter || !node) return;
      node.type = filter.type === 'peaking' ? 'peaking' : 'lowshelf';
      node.frequency.value = filter.frequencyHz;
      node.Q.value = filter.q;
      node.gain.value = filter.gainDb;
    });
  }

  protected override updateStatus(): void {
    super.updateStatus();
    this.player?.stop();
    if (this.status !== 'playing' || !this.source) return;
    const samples = synthesizeLoop(this.source.title, this.context.sampleRate);
    const buffer = this.context.createBuffer(1, samples.length, this.context.sampleRate);
    buffer.copyToChannel(samples, 0);
    this.player = new AudioBufferSourceNode(this.context, { buffer, loop: true });
    this.player.connect(this.input);
    this.player.start(0, (this.positionMs / 1000) % buffer.duration);
    void this.context.resume();
  }

  private emitSpectrum(): void {
    if (this.status !== 'playing' || this.events.spectrum.getListenerCount() === 0) return;
    const bins = new Uint8Array(this.analyser.frequencyBinCount);
    const samples = new Float32Array(this.analyser.fftSize);
    this.analyser.getByteFrequencyData(bins);
    this.analyser.getFloatTimeDomainData(samples);
    const bands = Array.from({ length: SPECTRUM_BAND_COUNT }, (_, index) => {
      const frequencyHz = 40 * 400 ** (index / (SPECTRUM_BAND_COUNT - 1));
      const binIndex = Math.round((frequencyHz * this.analyser.fftSize) / this.context.sampleRate);
      // Like the phone's analyzer, this raises the upper bands.
      const tilt = 1 + index / SPECTRUM_BAND_COUNT;
      return Math.min((tilt * (bins[binIndex] ?? 0)) / 255, 1);
    });
    const level = clamp(1 + convertGainToDb(Math.max(...samples, 0)) / 60, 0, 1);
    this.events.spectrum.emit({ bands, level });
  }
}
