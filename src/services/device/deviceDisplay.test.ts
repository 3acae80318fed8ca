import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceDisplay } from './deviceDisplay';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('keep-awake stays active until it is released', () => {
  const releaseDisplay = deviceDisplay.keepAwake();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseDisplay();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
