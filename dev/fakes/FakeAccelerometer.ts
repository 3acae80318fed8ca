import type { AccelerationSample } from '../../src/domain/party/shake';
import type { Accelerometer } from '../../src/services/accelerometer';
import { createEmitter } from '../../src/services/emitter';

const SHAKE_ACCELERATIONS_G = [0, 3, -3, 3, -3, 0];
const SAMPLE_INTERVAL_MS = 100;

export class FakeAccelerometer implements Accelerometer {
  private timestampMs = 0;
  private readonly sampleEvent = createEmitter<AccelerationSample>();
  onSample = this.sampleEvent.subscribe;

  isRunning(): boolean {
    return this.sampleEvent.getListenerCount() > 0;
  }

  /** Scripts one sideways shake. */
  emitShake(): void {
    for (const x of SHAKE_ACCELERATIONS_G) {
      this.timestampMs = Math.max(this.timestampMs + SAMPLE_INTERVAL_MS, Date.now());
      this.sampleEvent.emit({ x, y: 1, z: 0, timestampMs: this.timestampMs });
    }
  }
}
