import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import { createEmitter } from '../../src/services/emitter';
import type {
  GlobalEffect,
  GlobalEffectNotification,
  GlobalEffectStopReason,
} from '../../src/services/globalEffect';

export class FakeGlobalEffect implements GlobalEffect {
  isSupported = true;
  /** Null while the service is not running. */
  notification: GlobalEffectNotification | null = null;
  /** Null while neutral. */
  parameters: EffectParameters | null = null;
  rampMs = 0;

  readonly stopEvent = createEmitter<GlobalEffectStopReason>();
  onStop = this.stopEvent.subscribe;

  async start(notification: GlobalEffectNotification): Promise<'started' | 'refused'> {
    if (!this.isSupported) return 'refused';
    this.notification = notification;
    return 'started';
  }

  stop(): void {
    this.notification = null;
    this.setNeutral();
  }

  setParameters(parameters: EffectParameters, rampMs: number): void {
    this.parameters = parameters;
    this.rampMs = rampMs;
  }

  setNeutral(): void {
    this.parameters = null;
  }
}
