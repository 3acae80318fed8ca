import fc from 'fast-check';

import { getBoostLimit, getEffectivePercent, isBoostLimited, requiresConfirmation } from './gain';
import { OUTPUT_ROUTES } from './output';
import { DEFAULT_SETTINGS } from '../settings';

test('the effective level is the minimum of boost, ceiling and the active hearing limit', () => {
  const settingsArbitrary = fc.record({
    safetyCeiling: fc.integer({ min: 100, max: 200 }),
    hearingProtection: fc.boolean(),
    hearingLimit: fc.integer({ min: 60, max: 100 }),
  });
  fc.assert(
    fc.property(
      fc.nat(200),
      settingsArbitrary,
      fc.constantFrom(...OUTPUT_ROUTES),
      (boost, settings, route) => {
        const isProtected = settings.hearingProtection && ['wired', 'earbuds'].includes(route);
        const expected = Math.min(
          boost,
          settings.safetyCeiling,
          isProtected ? settings.hearingLimit : 200,
        );
        expect(getEffectivePercent(boost, getBoostLimit(settings, route))).toBe(expected);
      },
    ),
  );
});

test('a hearing aid is limited to 100%', () => {
  expect(getBoostLimit(DEFAULT_SETTINGS, 'earbuds', 'hearingAid')).toEqual({
    percent: 100,
    reason: 'hearingAid',
  });
});

test.each([
  { boost: 150, requested: 200, expected: true },
  { boost: 180, requested: null, expected: true },
  { boost: 150, requested: 150, expected: false },
  { boost: 120, requested: 200, expected: false },
])(
  'isBoostLimited($boost, $requested) is $expected at a limit of 150',
  ({ boost, requested, expected }) => {
    expect(isBoostLimited(boost, requested, { percent: 150, reason: 'safetyCeiling' })).toBe(
      expected,
    );
  },
);

test.each([
  { current: 100, next: 101, expected: true },
  { current: 120, next: 150, expected: true },
  { current: 30, next: 100, expected: false },
  { current: 200, next: 150, expected: false },
])('requiresConfirmation($current, $next) is $expected', ({ current, next, expected }) => {
  expect(requiresConfirmation(current, next)).toBe(expected);
});
