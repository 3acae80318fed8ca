import { AppState } from 'react-native';

import { deviceAppHost } from './deviceAppHost';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
}));

test('getLanguageTags keeps the order of preference', () => {
  expect(deviceAppHost.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

test.each([
  ['active', true],
  ['background', false],
])('onForegroundChange reports the app state %s as %p', (state, expected) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceAppHost.onForegroundChange(listener);
  const [, emitState] = addEventListener.mock.lastCall;
  emitState(state);
  expect(listener).toHaveBeenCalledWith(expected);
});
