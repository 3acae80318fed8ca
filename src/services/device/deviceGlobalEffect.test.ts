import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceGlobalEffect } from './deviceGlobalEffect';
import { createRouteTracker } from './routeTracker';
import { emitWiredRoute, nativeModules, WIRED_ROUTE } from '../../../test/device/fakeNativeModules';
import { computeEffectParameters } from '../../domain/sound/effectParameters';
import { FLAT_EQUALIZER } from '../../domain/sound/equalizer';

jest.mock('expo', () => jest.requireActual('../../../test/device/fakeNativeModules'));

const { AmpdeckGlobalEffect } = nativeModules;
const NOTIFICATION = { channelName: 'Boost', title: 'Boost is on', body: '', stopLabel: 'Stop' };

let resolvePermission;

beforeEach(() => {
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockReset()
    .mockReturnValue(new Promise((resolve) => (resolvePermission = resolve)));
});

function createEffect(apiLevel = 33) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createDeviceGlobalEffect(createRouteTracker());
}

test('start does not wait for the permission prompt', async () => {
  expect(await createEffect().start(NOTIFICATION)).toBe('started');
});

test('start reports a native refusal', async () => {
  AmpdeckGlobalEffect.start.mockResolvedValue(false);
  expect(await createEffect().start(NOTIFICATION)).toBe('refused');
});

test('start reports a native exception as a refusal', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  AmpdeckGlobalEffect.start.mockRejectedValue(new Error());
  expect(await createEffect().start(NOTIFICATION)).toBe('refused');
});

test.each([
  [32, 0],
  [33, 1],
])('two starts on API %d make %d permission requests', async (apiLevel, expectedCount) => {
  const effect = createEffect(apiLevel);
  await effect.start(NOTIFICATION);
  await effect.start(NOTIFICATION);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(expectedCount);
});

test('a granted permission posts the notification again', async () => {
  await createEffect().start(NOTIFICATION);
  await resolvePermission('granted');
  expect(AmpdeckGlobalEffect.start).toHaveBeenCalledTimes(2);
});

test('a permission granted after stop does not restart the effect', async () => {
  const effect = createEffect();
  await effect.start(NOTIFICATION);
  effect.stop();
  await resolvePermission('granted');
  expect(AmpdeckGlobalEffect.start).toHaveBeenCalledTimes(1);
});

test('setParameters sends platform units with the current route revision', () => {
  const effect = createEffect();
  emitWiredRoute();
  effect.setParameters(
    computeEffectParameters({ gain: 2, equalizer: FLAT_EQUALIZER, maxGain: null }),
    2000,
  );
  expect(AmpdeckGlobalEffect.setParameters.mock.calls).toMatchObject([
    [{ gainMillibels: 602 }, 2000, WIRED_ROUTE.revision],
  ]);
});

test('onStop reports the native reason', () => {
  const listener = jest.fn();
  createEffect().onStop(listener);
  AmpdeckGlobalEffect.emit('onStop', { reason: 'stopAction' });
  expect(listener).toHaveBeenCalledWith('stopAction');
});
