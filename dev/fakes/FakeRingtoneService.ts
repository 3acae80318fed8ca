import type { FakeAppHost } from './FakeAppHost';
import type { FakeFileStore } from './FakeFileStore';
import type {
  ExportRequest,
  ExportResult,
  PeakListener,
  PeakRequest,
  RingtoneService,
} from '../../src/services/ringtoneService';

const STEP_DELAY_MS = 100;
const PEAKS_PER_STEP = 15;

function waitForStep(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
}

/** Loud and quiet sections with deterministic noise. */
function generatePeak(timeMs: number): number {
  const noise = Math.abs(Math.sin(timeMs + 1) * 43_758) % 1;
  return (0.55 + 0.2 * Math.sin(timeMs / 7000)) * (0.35 + 0.65 * noise);
}

/** Generates waveforms and writes empty clip files, in steps on the JavaScript timers. */
export class FakeRingtoneService implements RingtoneService {
  readonly peakRequests: (PeakRequest & { signal: AbortSignal })[] = [];
  readonly exportRequests: ExportRequest[] = [];
  readonly sharedUris: string[] = [];
  ringtoneUri: string | null = null;
  /** Decoding fails from this time in every source. */
  undecodableFromMs = Infinity;
  /** Each request stops after two steps while this is true. */
  isStalled = false;
  isPermissionGranted = false;
  /** The state in which the user leaves the switch in system settings. */
  permissionAnswer = true;

  constructor(
    private readonly appHost: FakeAppHost,
    private readonly fileStore: FakeFileStore,
  ) {}

  async readPeaks(request: PeakRequest, onPeaks: PeakListener, signal: AbortSignal): Promise<void> {
    this.peakRequests.push({ ...request, signal });
    const { startMs, intervalMs, count } = request;
    const timesMs = Array.from({ length: count }, (_, index) => startMs + index * intervalMs);
    const peaks = timesMs.filter((timeMs) => timeMs < this.undecodableFromMs).map(generatePeak);
    for (let stepIndex = 0; stepIndex * PEAKS_PER_STEP < peaks.length; stepIndex++) {
      await this.runDecodingStep(stepIndex);
      if (signal.aborted) return;
      onPeaks(peaks.slice(stepIndex * PEAKS_PER_STEP, (stepIndex + 1) * PEAKS_PER_STEP));
    }
    if (peaks.length < count) throw new Error(`Decoding ${request.sourceUri} failed.`);
  }

  async exportClip(
    request: ExportRequest,
    onProgress: (fraction: number) => void,
  ): Promise<ExportResult> {
    this.exportRequests.push(request);
    for (const [stepIndex, fraction] of [0.25, 0.5, 0.75, 1].entries()) {
      await this.runDecodingStep(stepIndex);
      onProgress(fraction);
    }
    if (request.endMs > this.undecodableFromMs) return 'undecodable';
    if (this.fileStore.isStorageFull) return 'storageFull';
    this.fileStore.writeBytes(request.outputUri, new Uint8Array());
    return 'saved';
  }

  async shareClip(clipUri: string): Promise<void> {
    await this.fileStore.readBytes(clipUri);
    this.sharedUris.push(clipUri);
  }

  hasPermission(): boolean {
    return this.isPermissionGranted;
  }

  async openPermissionSettings(): Promise<void> {
    this.appHost.setForeground(false);
    this.isPermissionGranted = this.permissionAnswer;
    setTimeout(() => this.appHost.setForeground(true), STEP_DELAY_MS);
  }

  async setRingtone(clipUri: string): Promise<void> {
    await this.fileStore.readBytes(clipUri);
    this.ringtoneUri = clipUri;
  }

  private async runDecodingStep(stepIndex: number): Promise<void> {
    await waitForStep();
    while (this.isStalled && stepIndex === 2) await waitForStep();
  }
}
