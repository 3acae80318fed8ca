import { act, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { dragSlider, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { getSliderText } from '../../../test/helpers/soundControls';

jest.useFakeTimers();

let services;
let stores;

beforeEach(async () => {
  ({ services, stores } = await createTestApp());
  await renderApp({ stores });
});

function connectDevice(type, name = 'Nimbus') {
  act(() => services.audioEngine.changeRoute({ type, name }));
}

describe('chips', () => {
  test('a level under 100% applies without confirmation', async () => {
    await pressControl('60%');
    expect(services.audioEngine.effects.gain).toBe(0.6);
    expect(screen.getByRole('button', { name: '60%' })).toBeSelected();
  });

  test('MAX sets the ceiling without a limit note', async () => {
    act(() => stores.settings.getState().updateSettings({ safetyCeiling: 175 }));
    await pressControl('MAX');
    await pressControl('Boost');
    expect(getSliderText('Boost level')).toBe('175%');
    expect(screen.queryByText(/^Limited/)).toBeNull();
  });

  test('a boost on a hearing aid stays at 100% with a note', async () => {
    connectDevice('hearingAid');
    await pressControl('150%');
    expect(getSliderText('Boost level')).toBe('100%');
    expect(screen.getByText('No boost on hearing aids')).toBeOnTheScreen();
  });
});

describe('output', () => {
  test('a route change shows the name and the level of the new profile', async () => {
    await pressControl('30%');
    connectDevice('wired');
    expect(screen.getByText('Wired earphones · Flat')).toBeOnTheScreen();
    expect(getSliderText('Boost level')).toBe('100%');
  });

  test('marking a Bluetooth device as a speaker loads the speaker profile', async () => {
    connectDevice('bluetooth');
    await pressControl(/^Current output/);
    await pressControl(/Bluetooth speaker/, 'radio');
    expect(screen.getByText('Bluetooth speaker profile')).toBeOnTheScreen();
  });

  test('the sheet offers no device type for the phone speaker', async () => {
    await pressControl(/^Current output/);
    expect(screen.getByText('Speaker profile')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('system levels', () => {
  test('a drag sets the stream volume', async () => {
    await dragSlider('Ringtone', 1);
    expect(services.systemAudio.getLevels().ringtone.index).toBe(7);
  });

  test('a slider follows the hardware keys', () => {
    act(() => services.systemAudio.changeLevel('media', 3));
    expect(getSliderText('Media')).toBe('20%');
  });

  test('a change refused by Do Not Disturb keeps the level and shows the cause', async () => {
    services.systemAudio.isDoNotDisturbOn = true;
    await dragSlider('Ringtone', 1);
    expect(await screen.findByText(/^Do Not Disturb is on/)).toBeOnTheScreen();
    expect(getSliderText('Ringtone')).toBe('57%');
  });
});

describe('other apps', () => {
  test('the switch starts the global effect and states its reach', async () => {
    await pressControl(/Boost other apps/, 'switch');
    expect(services.globalEffect.parameters).not.toBeNull();
    expect(screen.getByText('On. It may not reach every app.')).toBeOnTheScreen();
  });

  test('a refusal leaves the switch off with a note', async () => {
    services.globalEffect.isSupported = false;
    await pressControl(/Boost other apps/, 'switch');
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Boost applies to the in-app player on this device')).toBeOnTheScreen();
  });
});
