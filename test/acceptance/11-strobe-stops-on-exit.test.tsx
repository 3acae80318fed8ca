import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../helpers/renderApp';
import { measureFlashRateHz, renderParty, startStrobe } from '../helpers/renderParty';

jest.useFakeTimers();

test.each([
  ['the screen', () => pressControl('Close')],
  ['the app', ({ services }) => act(() => services.appHost.setForeground(false))],
])('a 2 Hz strobe stops immediately on leaving %s', async (_, leaveParty) => {
  const app = await renderParty();
  await startStrobe();
  expect(await measureFlashRateHz()).toBe(2);

  await leaveParty(app);

  expect(screen.queryByTestId('strobe-flash', { includeHiddenElements: true })).toBeNull();
  expect(app.stores.party.getState().strobe.status).toBe('disabled');
});
