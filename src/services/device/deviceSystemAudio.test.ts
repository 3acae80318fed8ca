import { deviceSystemAudio } from './deviceSystemAudio';
import { nativeModules } from '../../../test/device/fakeNativeModules';

jest.mock('expo', () => jest.requireActual('../../../test/device/fakeNativeModules'));

const { AmpdeckSystemLevels } = nativeModules;

beforeEach(() => {
  const indexes = { media: 1, ringtone: 2, alarm: 3, notification: 4 };
  AmpdeckSystemLevels.getLevel.mockImplementation((stream) => ({ index: indexes[stream] }));
  AmpdeckSystemLevels.setIndex.mockImplementation((stream, index) => {
    indexes[stream] = index;
    return true;
  });
});

test('a change that reads back is applied', () => {
  expect(deviceSystemAudio.setLevel('alarm', 5)).toBe('applied');
});

test('an unchanged index is applied', () => {
  expect(deviceSystemAudio.setLevel('alarm', 3)).toBe('applied');
});

test.each([
  ['forbids', false],
  ['silently ignores', true],
])('a change that Android %s is refused', (_description, nativeResult) => {
  AmpdeckSystemLevels.setIndex.mockReturnValue(nativeResult);
  expect(deviceSystemAudio.setLevel('ringtone', 5)).toBe('refused');
});

test('a settings change reports all four levels', () => {
  const listener = jest.fn();
  deviceSystemAudio.onLevels(listener);
  AmpdeckSystemLevels.emit('onSettingsChange');
  expect(listener).toHaveBeenCalledWith({
    media: { index: 1 },
    ringtone: { index: 2 },
    alarm: { index: 3 },
    notification: { index: 4 },
  });
});
