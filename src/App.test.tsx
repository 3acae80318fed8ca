import { act, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { createStartupStore } from './store/startupStore';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createTestApp } from '../test/helpers/createTestApp';
import { advanceTime, pressControl, renderApp } from '../test/helpers/renderApp';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function launchApp(services = createFakeServices()) {
  const startup = createStartupStore(services);
  render(<App startup={startup} />);
  await act(() => new Promise((resolve) => startup.subscribe(resolve)));
  await screen.findAllByRole('heading');
  return startup;
}

describe('first run', () => {
  test('"I understand" is the only action on the hearing warning', async () => {
    await launchApp();
    expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
  });

  test.each([
    { answer: 'Turn on', expected: true },
    { answer: 'Not now', expected: false },
  ])('"$answer" sets hearing protection to $expected', async ({ answer, expected }) => {
    const startup = await launchApp();
    await pressControl('I understand');
    await pressControl(answer);
    expect(startup.getState().result.stores.settings.getState().hearingProtection).toBe(expected);
  });

  test.each(['granted', 'denied'])('ends on Boost when the permission is %s', async (answer) => {
    const services = createFakeServices();
    Object.assign(services.mediaLibrary, { permission: 'undetermined', permissionAnswer: answer });
    await launchApp(services);
    await pressControl('I understand');
    await pressControl('Not now');
    await pressControl('Continue');
    expect(services.mediaLibrary.permission).toBe(answer);
    expect(screen.getByRole('tab', { name: 'Boost' })).toBeSelected();
  });
});

test('Retry opens the stored data after the database failed to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { stores, services } = await createTestApp();
  stores.settings.getState().updateSettings({ onboardingCompleted: true, safetyCeiling: 120 });
  const { databaseFile } = services;
  databaseFile.isOpenFailing = true;
  const startup = await launchApp(createFakeServices({ databaseFile }));
  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();

  databaseFile.isOpenFailing = false;
  await pressControl('Retry');

  await screen.findByRole('tab', { name: 'Boost' });
  expect(startup.getState().result.stores.settings.getState().safetyCeiling).toBe(120);
});

test('a toast requested by a store is shown', async () => {
  const app = await createTestApp();
  await renderApp(app);
  act(() => app.stores.toasts.getState().showToast({ type: 'success', message: 'Saved' }));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await createTestApp();
    app.stores.playback.getState().playTracks(app.trackIds);
    await renderApp(app);
    act(() => app.stores.artwork.setState({ getArtworkUri: undefined }));
    return app;
  }

  test('shows the recovery screen while playback continues', async () => {
    const { services } = await causeRenderError();
    await advanceTime(2000);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.audioEngine.status).toBe('playing');
  });

  test('is cleared by Retry', async () => {
    const { stores } = await causeRenderError();
    stores.artwork.setState(stores.artwork.getInitialState());
    await pressControl('Retry');
    expect(screen.getByRole('tab', { name: 'Boost' })).toBeOnTheScreen();
  });
});
