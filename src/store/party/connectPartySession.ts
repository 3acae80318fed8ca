import type { LifecycleStore } from '../lifecycleStore';
import type { PartyStore } from './partyStore';
import { createShakeDetector } from '../../domain/party/shake';
import type { StoreContext } from '../storeContext';

/** Ties the strobe, keep-awake and the accelerometer to the party screen being in the foreground. */
export function connectPartySession(
  { services: { accelerometer, display } }: StoreContext,
  { lifecycle, party }: { lifecycle: LifecycleStore; party: PartyStore },
): void {
  const { sendStrobeEvent } = party.getState();
  let releaseDisplay: (() => void) | undefined;
  let stopAccelerometer: (() => void) | undefined;

  function isSessionActive(): boolean {
    return party.getState().isScreenOpen && lifecycle.getState().isForeground;
  }

  function updateAccelerometer(): void {
    stopAccelerometer?.();
    stopAccelerometer =
      isSessionActive() && party.getState().shakeToggle
        ? accelerometer.onSample(createShakeDetector(() => sendStrobeEvent({ type: 'toggle' })))
        : undefined;
  }

  function updateSession(): void {
    sendStrobeEvent({ type: isSessionActive() ? 'enable' : 'disable' });
    releaseDisplay?.();
    releaseDisplay = isSessionActive() ? display.keepAwake() : undefined;
    updateAccelerometer();
  }

  lifecycle.subscribe(updateSession);
  party.subscribe((state, previous) => {
    if (state.isScreenOpen !== previous.isScreenOpen) updateSession();
    if (state.shakeToggle !== previous.shakeToggle) updateAccelerometer();
  });
}
