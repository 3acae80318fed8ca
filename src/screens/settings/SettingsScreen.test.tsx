import { act, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { advanceTime, dragSlider, pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

async function openSettings() {
  const app = await createTestApp();
  await renderApp(app, 'Settings');
  return { ...app, getSettings: app.stores.settings.getState };
}

test('a theme preview selects its theme', async () => {
  const { getSettings } = await openSettings();
  await pressControl('Sunset Blaze', 'radio');
  expect(getSettings().theme).toBe('sunsetBlaze');
});

test('the deck sheet selects the default deck', async () => {
  const { getSettings } = await openSettings();
  await pressControl(/Default deck/);
  await pressControl('Cassette', 'radio');
  expect(getSettings().deckStyle).toBe('cassette');
});

test('the ceiling slider stops at 200%', async () => {
  const { getSettings } = await openSettings();
  await dragSlider('Safety ceiling', 1);
  expect(getSettings().safetyCeiling).toBe(200);
});

test('the hearing limit slider stops at 60%', async () => {
  await openSettings();
  await pressControl(/Hearing protection/, 'switch');
  await dragSlider('Hearing limit', -1);
  expect(screen.getByText('Limits Ampdeck to 60% on earphones')).toBeOnTheScreen();
});

test('the active route is marked as in use', async () => {
  await openSettings();
  expect(screen.getByRole('button', { name: /^Speaker/ })).toHaveTextContent(
    /In use · 100% · Flat/,
  );
});

test('selecting a language translates the open screen', async () => {
  await openSettings();
  await pressControl(/Language/);
  await pressControl('Deutsch', 'radio');
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('Back closes an open sheet and stays on the screen', async () => {
  const { services } = await openSettings();
  await pressControl(/Language/);
  act(() => services.appHost.pressBack());
  await advanceTime(0);
  expect(screen.queryByRole('radio', { name: 'Deutsch' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('About states that no data is collected', async () => {
  await openSettings();
  await pressControl(/About/);
  expect(screen.getByText(/collects no data/)).toBeOnTheScreen();
});

test('a package in the license list opens its license text', async () => {
  await openSettings();
  await pressControl(/About/);
  await pressControl('Open-source licenses');
  await pressControl(/@babel\/runtime/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
