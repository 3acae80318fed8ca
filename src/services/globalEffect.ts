import type { Unsubscribe } from './subscription';
import type { EffectParameters } from '../domain/sound/effectParameters';

/** The translated text of the foreground service's notification. */
export interface GlobalEffectNotification {
  channelName: string;
  title: string;
  body: string;
  stopLabel: string;
}

export type GlobalEffectStopReason = 'stopAction' | 'refused';

/** Android's audio effects on the global session, which reach other apps. No method throws. */
export interface GlobalEffect {
  /**
   * Creates the effects at neutral values and starts their foreground service, or only updates the
   * notification if they are running. Call it while the app is in the foreground.
   */
  start(notification: GlobalEffectNotification): Promise<'started' | 'refused'>;
  stop(): void;
  /** A rise in level takes `rampMs`. A route change resets the effects to neutral natively. */
  setParameters(parameters: EffectParameters, rampMs: number): void;
  /** Applies at once. */
  setNeutral(): void;
  /** Reports a stop that `stop` did not request. */
  onStop(listener: (reason: GlobalEffectStopReason) => void): Unsubscribe;
}
