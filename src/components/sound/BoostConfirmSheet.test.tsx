import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

const OFFER_NAME = /Boost other apps too/;

let app;

beforeEach(async () => {
  app = await createTestApp();
  await renderApp(app);
});

async function acceptOffer() {
  await pressControl('150%');
  await pressControl(OFFER_NAME, 'switch');
}

test('cancelling keeps the previous level', async () => {
  await pressControl('60%');
  await pressControl('150%');
  await pressControl('Stay at 60%');
  expect(app.services.audioEngine.effects.gain).toBe(0.6);
});

test('a second boost in the same run needs no confirmation', async () => {
  await pressControl('150%');
  await pressControl('Boost');
  await pressControl('60%');
  await pressControl('150%');
  expect(app.services.audioEngine.effects.gain).toBe(1.5);
});

describe('the offer to boost other apps', () => {
  test('applies only on confirm', async () => {
    await acceptOffer();
    expect(app.services.globalEffect.parameters).toBeNull();
    await pressControl('Boost');
    expect(app.services.globalEffect.parameters.gain).toBe(1.5);
  });

  test('is discarded on cancel', async () => {
    await acceptOffer();
    await pressControl('Stay at 100%');
    await pressControl('150%');
    await pressControl('Boost');
    expect(app.services.globalEffect.parameters).toBeNull();
  });

  test('reports a refusal in a toast', async () => {
    app.services.globalEffect.isSupported = false;
    await acceptOffer();
    await pressControl('Boost');
    expect(app.toasts).toMatchObject([
      { message: 'Boost applies to the in-app player on this device' },
    ]);
  });

  test('is absent when other apps are already boosted', async () => {
    await pressControl(/Boost other apps/, 'switch');
    await pressControl('150%');
    expect(screen.getByText('Go above 100%?')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_NAME)).toBeNull();
  });
});
