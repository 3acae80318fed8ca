import type { NumberRange } from '../math';
import { isEarphoneRoute, type OutputDevice, type OutputRoute } from './output';
import type { Settings } from '../settings';

export const UNITY_PERCENT = 100;
export const BOOST_RANGE: NumberRange = { min: 0, max: 200, step: 1 };

/** The duration of a rise that the user makes on the dial, a chip or the equalizer. */
export const MANUAL_RAMP_MS = 60;
/** The duration of every other rise, such as a profile loading or a limit being lifted. */
export const AUTOMATIC_RAMP_MS = 2000;

export type LimitReason = 'safetyCeiling' | 'hearingProtection' | 'hearingAid';

export interface BoostLimit {
  percent: number;
  reason: LimitReason;
}

type LimitSettings = Pick<Settings, 'safetyCeiling' | 'hearingProtection' | 'hearingLimit'>;

/** Returns the lowest limit on `route`. Pass `deviceType` when the route is in use. */
export function getBoostLimit(
  settings: LimitSettings,
  route: OutputRoute,
  deviceType?: OutputDevice['type'],
): BoostLimit {
  // The ranges guarantee hearingLimit <= UNITY_PERCENT <= safetyCeiling.
  if (settings.hearingProtection && isEarphoneRoute(route)) {
    return { percent: settings.hearingLimit, reason: 'hearingProtection' };
  }
  if (deviceType === 'hearingAid') return { percent: UNITY_PERCENT, reason: 'hearingAid' };
  return { percent: settings.safetyCeiling, reason: 'safetyCeiling' };
}

export function getEffectivePercent(boostPercent: number, limit: BoostLimit): number {
  return Math.min(boostPercent, limit.percent);
}

/** Returns the gain that no frequency may exceed, or null when `limit` bounds only the boost. */
export function getMaxGain(limit: BoostLimit): number | null {
  return limit.reason === 'safetyCeiling' ? null : limit.percent / UNITY_PERCENT;
}

/** Returns true when the level is at `limit` and the stored or the requested boost is above it. */
export function isBoostLimited(
  boostPercent: number,
  requestedPercent: number | null,
  limit: BoostLimit,
): boolean {
  const highestPercent = Math.max(boostPercent, requestedPercent ?? 0);
  return boostPercent >= limit.percent && highestPercent > limit.percent;
}

/** A decrease needs no confirmation, even when it ends above 100%. */
export function requiresConfirmation(currentPercent: number, nextPercent: number): boolean {
  return nextPercent > Math.max(currentPercent, UNITY_PERCENT);
}
