import { createTestApp } from '../../test/helpers/createTestApp';
import { i18n } from '../i18n/i18n';

afterEach(() => jest.restoreAllMocks());

test('settings survive a restart', async () => {
  const { stores, restartApp } = await createTestApp();
  const changes = {
    theme: 'oceanBlue',
    deckStyle: 'cd',
    safetyCeiling: 180,
    hearingProtection: true,
  };
  stores.settings.getState().updateSettings(changes);
  expect((await restartApp()).stores.settings.getState()).toMatchObject(changes);
});

test('the ceiling and the hearing limit are clamped to their ranges', async () => {
  const { stores } = await createTestApp();
  stores.settings.getState().updateSettings({ safetyCeiling: 900, hearingLimit: 5 });
  expect(stores.settings.getState()).toMatchObject({ safetyCeiling: 200, hearingLimit: 60 });
});

test('a failed write shows a toast and keeps the value', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { stores, services, toasts } = await createTestApp();
  services.databaseFile.isWriteFailing = true;
  stores.settings.getState().updateSettings({ theme: 'monochrome' });
  expect(stores.settings.getState().theme).toBe('monochrome');
  expect(toasts).toEqual([{ type: 'error', message: expect.stringContaining('Could not save') }]);
});

test('a changed system language applies on resume', async () => {
  const { appHost } = (await createTestApp()).services;
  appHost.setForeground(false);
  appHost.languageTags = ['fr-CA'];
  appHost.setForeground(true);
  expect(i18n.language).toBe('fr');
});
