import { type NumberRange, snapToRange } from '../math';

export const STROBE_RATE_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
/** A higher rate needs a second confirmation. WCAG 2.3.1 allows three flashes a second. */
export const MAX_SLOW_RATE_HZ = 3;
/** The lit fraction of each strobe cycle. */
const DUTY_CYCLE = 0.4;

export type StrobeState =
  /** The party screen is closed or the app is in the background. */
  | { status: 'disabled'; rateHz: number }
  | { status: 'off'; rateHz: number }
  /** The photosensitivity warning is shown. */
  | { status: 'confirmingStart'; rateHz: number }
  /** The warning is accepted, and `rateHz` awaits the second confirmation. */
  | { status: 'confirmingFastStart'; rateHz: number }
  | { status: 'running'; rateHz: number }
  /** Still flashing at `rateHz` while `requestedRateHz` awaits the second confirmation. */
  | { status: 'confirmingFastRate'; rateHz: number; requestedRateHz: number };

export type StrobeEvent =
  | { type: 'enable' | 'disable' | 'toggle' | 'stop' }
  | { type: 'confirmStart' | 'confirmFastRate' | 'cancel' }
  | { type: 'setRate'; rateHz: number };

/** While this is true, the strobe flashes at `state.rateHz`. */
export function isStrobeFlashing({ status }: StrobeState): boolean {
  return status === 'running' || status === 'confirmingFastRate';
}

/** Returns the rate that the user selected, which may still await confirmation. */
export function getSelectedRateHz(state: StrobeState): number {
  return state.status === 'confirmingFastRate' ? state.requestedRateHz : state.rateHz;
}

function isFastRate(rateHz: number): boolean {
  return rateHz > MAX_SLOW_RATE_HZ;
}

function changeRate(state: StrobeState, rateHz: number): StrobeState {
  if (!isStrobeFlashing(state)) return { ...state, rateHz };
  if (isFastRate(rateHz) && !isFastRate(state.rateHz)) {
    return { status: 'confirmingFastRate', rateHz: state.rateHz, requestedRateHz: rateHz };
  }
  return { status: 'running', rateHz };
}

/** Returns the state after `event`. An event that does not apply to `state` is ignored. */
export function reduceStrobe(state: StrobeState, event: StrobeEvent): StrobeState {
  const { status, rateHz } = state;
  if (status === 'disabled') return event.type === 'enable' ? { status: 'off', rateHz } : state;

  switch (event.type) {
    case 'enable':
      return state;
    case 'disable':
      return { status: 'disabled', rateHz };
    case 'toggle':
      return { status: status === 'off' ? 'confirmingStart' : 'off', rateHz };
    case 'stop':
      return { status: 'off', rateHz };
    case 'confirmStart':
      if (status !== 'confirmingStart') return state;
      return { status: isFastRate(rateHz) ? 'confirmingFastStart' : 'running', rateHz };
    case 'confirmFastRate':
      if (status !== 'confirmingFastStart' && status !== 'confirmingFastRate') return state;
      return { status: 'running', rateHz: getSelectedRateHz(state) };
    case 'cancel':
      return { status: isStrobeFlashing(state) ? 'running' : 'off', rateHz };
    case 'setRate':
      return changeRate(state, snapToRange(event.rateHz, STROBE_RATE_RANGE));
  }
}

/** Returns the palette index that is lit after `cycles` strobe periods, or null between flashes. */
export function getFlashColorIndex(cycles: number, colorCount: number): number | null {
  'worklet';
  return cycles % 1 < DUTY_CYCLE ? Math.floor(cycles) % colorCount : null;
}
