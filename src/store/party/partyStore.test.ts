import { createTestApp } from '../../../test/helpers/createTestApp';
import { SWATCH_COLORS } from '../../domain/party/party';

jest.useFakeTimers();

async function openParty() {
  const app = await createTestApp();
  const getParty = app.stores.party.getState;
  getParty().setScreenOpen(true);
  const startStrobe = () =>
    ['toggle', 'confirmStart'].forEach((type) => getParty().sendStrobeEvent({ type }));
  return { ...app, ...app.services, getParty, startStrobe };
}

describe('after a restart', () => {
  test('the settings are restored', async () => {
    const { getParty, restartApp } = await openParty();
    getParty().setIntensity(35);
    getParty().setShakeToggle(true);
    getParty().addColor('#ffffff');
    getParty().sendStrobeEvent({ type: 'setRate', rateHz: 7 });
    const { stores } = await restartApp();
    expect(stores.party.getState()).toMatchObject({
      intensity: 35,
      shakeToggle: true,
      palette: getParty().palette,
      strobe: { rateHz: 7 },
    });
  });

  test('a strobe that was running is off', async () => {
    const { startStrobe, restartApp } = await openParty();
    startStrobe();
    const { stores } = await restartApp();
    stores.party.getState().setScreenOpen(true);
    expect(stores.party.getState().strobe.status).toBe('off');
  });
});

test.each([
  [0, 10],
  [250, 100],
])('intensity %d is clamped to %d', async (percent, expected) => {
  const { getParty } = await openParty();
  getParty().setIntensity(percent);
  expect(getParty().intensity).toBe(expected);
});

test('a failed write shows a toast and keeps the value', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { getParty, databaseFile, toasts } = await openParty();
  databaseFile.isWriteFailing = true;
  getParty().setIntensity(35);
  expect(getParty().intensity).toBe(35);
  expect(toasts).toMatchObject([{ type: 'error' }]);
});

describe('the palette', () => {
  test('holds at most six colors', async () => {
    const { getParty } = await openParty();
    SWATCH_COLORS.forEach(getParty().addColor);
    expect(getParty().palette).toHaveLength(6);
  });

  test('holds at least two colors', async () => {
    const { getParty } = await openParty();
    SWATCH_COLORS.forEach(getParty().removeColor);
    expect(getParty().palette).toHaveLength(2);
  });

  test('rejects a duplicate color', async () => {
    const { getParty } = await openParty();
    const { palette, replaceColor } = getParty();
    replaceColor(palette[0], palette[1]);
    expect(getParty().palette).toEqual(palette);
  });
});

test('the display is kept awake while the screen is open', async () => {
  const { display } = await openParty();
  expect(display.isKeptAwake).toBe(true);
});

test('the accelerometer follows the shake switch', async () => {
  const { getParty, accelerometer } = await openParty();
  const runningStates = [false, true, false].map((isOn) => {
    getParty().setShakeToggle(isOn);
    return accelerometer.isRunning();
  });
  expect(runningStates).toEqual([false, true, false]);
});

describe('a shake', () => {
  test('shows the warning instead of starting the strobe', async () => {
    const { getParty, accelerometer } = await openParty();
    getParty().setShakeToggle(true);
    accelerometer.emitShake();
    expect(getParty().strobe.status).toBe('confirmingStart');
  });

  test('stops a running strobe', async () => {
    const { getParty, startStrobe, accelerometer } = await openParty();
    getParty().setShakeToggle(true);
    startStrobe();
    accelerometer.emitShake();
    expect(getParty().strobe.status).toBe('off');
  });
});

describe.each([
  ['the screen', (party, isPresent) => party.getParty().setScreenOpen(isPresent)],
  ['the app', (party, isPresent) => party.appHost.setForeground(isPresent)],
])('leaving %s', (_, setPresent) => {
  let party;
  beforeEach(async () => {
    party = await openParty();
    party.getParty().setShakeToggle(true);
    party.startStrobe();
    setPresent(party, false);
  });

  test('disables the strobe', () => {
    expect(party.getParty().strobe.status).toBe('disabled');
  });

  test('stops the accelerometer', () => {
    expect(party.accelerometer.isRunning()).toBe(false);
  });

  test('releases the display', () => {
    expect(party.display.isKeptAwake).toBe(false);
  });

  test('and returning restarts the accelerometer but not the strobe', () => {
    setPresent(party, true);
    expect(party.accelerometer.isRunning()).toBe(true);
    expect(party.getParty().strobe.status).toBe('off');
  });
});
