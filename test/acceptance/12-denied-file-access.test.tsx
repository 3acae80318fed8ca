import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAsset } from '../helpers/createAsset';
import { createTestApp } from '../helpers/createTestApp';
import { pressControl, renderApp } from '../helpers/renderApp';

jest.useFakeTimers();

async function openLibrary(permission: 'denied' | 'undetermined') {
  const services = createFakeServices();
  services.mediaLibrary.permission = permission;
  const app = await createTestApp({ services, assets: [createAsset({ title: 'Redline' })] });
  await renderApp(app, 'Library');
  return services;
}

test('denied access shows the empty state with "Grant access"', async () => {
  await openLibrary('denied');
  expect(screen.getByText('Allow access to your music')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Grant access' })).toBeOnTheScreen();
});

test('"Grant access" opens the system settings after a denial', async () => {
  const { appHost } = await openLibrary('denied');
  await pressControl('Grant access');
  expect(appHost.settingsOpenCount).toBe(1);
});

test('"Grant access" requests an undetermined permission and lists the tracks', async () => {
  await openLibrary('undetermined');
  await pressControl('Grant access');
  expect(await screen.findByText('Redline')).toBeOnTheScreen();
});

test('returning from the system settings with access lists the tracks', async () => {
  const { appHost, mediaLibrary } = await openLibrary('denied');
  act(() => appHost.setForeground(false));
  mediaLibrary.permission = 'granted';
  await act(async () => appHost.setForeground(true));
  expect(await screen.findByText('Redline')).toBeOnTheScreen();
});
