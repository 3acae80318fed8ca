import fc from 'fast-check';

import { createSoundApp } from './helpers/createSoundApp';
import { BLUETOOTH_DEVICE, HEARING_AID, SPEAKER, WIRED_HEADSET } from './helpers/outputDevices';
import { convertDbToGain } from '../src/domain/math';
import { computePeakResponseDb } from '../src/domain/sound/effectParameters';
import { OUTPUT_ROUTES } from '../src/domain/sound/output';

jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

const routeArbitrary = fc.constantFrom(...OUTPUT_ROUTES);
const noArgument = fc.constant(null);

/** Each event's argument generator and its effect on the app. */
const EVENTS = {
  requestBoost: [fc.nat(250), (app, percent) => app.requestBoost(percent)],
  setBoost: [fc.constantFrom(120, 150, 200), (app, percent) => app.setBoost(percent)],
  setProfileBoost: [routeArbitrary, (app, route) => app.setBoost(200, route)],
  confirmBoost: [noArgument, (app) => app.confirmBoost()],
  cancelBoost: [noArgument, (app) => app.cancelBoost()],
  updateSettings: [
    fc.record(
      {
        safetyCeiling: fc.integer({ min: 100, max: 200 }),
        hearingProtection: fc.boolean(),
        hearingLimit: fc.integer({ min: 60, max: 100 }),
        eqEnabled: fc.boolean(),
      },
      { requiredKeys: [] },
    ),
    (app, changes) => app.updateSettings(changes),
  ],
  enableProfile: [
    fc.tuple(routeArbitrary, fc.boolean()),
    (app, [route, enabled]) => app.updateProfile(route, { enabled }),
  ],
  maximizeBand: [
    fc.nat(4),
    ({ stores }, index) => stores.equalizer.getState().setBandGain(index, 15),
  ],
  setBass: [fc.nat(100), ({ stores }, strength) => stores.equalizer.getState().setBass(strength)],
  markSpeaker: [
    fc.boolean(),
    ({ stores }, isSpeaker) => stores.profiles.getState().setBluetoothSpeaker(isSpeaker),
  ],
  boostOtherApps: [
    fc.boolean(),
    ({ stores }, isEnabled) => stores.otherApps.getState().setEnabled(isEnabled),
  ],
  playTracks: [
    noArgument,
    ({ stores, trackIds }) => stores.playback.getState().playTracks(trackIds),
  ],
  sendCommand: [
    fc.constantFrom('play', 'pause', 'playPause', 'stop', 'next', 'previous'),
    ({ engine }, type) => engine.events.remoteCommand.emit({ type }),
  ],
  previewClip: [
    noArgument,
    ({ stores, engine }) => {
      stores.playback.getState().suspendPlayback();
      engine.load({ uri: 'file:///clip.wav', title: 'Clip', artist: '', durationMs: 30_000 }, 0);
      engine.play();
    },
  ],
  changeRoute: [
    fc.constantFrom(SPEAKER, WIRED_HEADSET, BLUETOOTH_DEVICE, HEARING_AID),
    ({ engine }, device) => engine.changeRoute(device),
  ],
  interrupt: [fc.boolean(), ({ engine }, isInterrupted) => engine.setInterrupted(isInterrupted)],
  failEngine: [noArgument, ({ engine }) => engine.events.error.emit()],
  endTrack: [noArgument, ({ engine }) => engine.events.ended.emit()],
  refuseGlobalEffect: [noArgument, ({ globalEffect }) => globalEffect.stopEvent.emit('refused')],
  failWrites: [
    fc.boolean(),
    ({ services }, isFailing) => (services.databaseFile.isWriteFailing = isFailing),
  ],
};

const eventArbitrary = fc.oneof(
  ...Object.entries(EVENTS).map(([name, [argument]]) =>
    // A null delay sends the next event before the engine has reported its status.
    fc.record({ name: fc.constant(name), argument, delayMs: fc.constantFrom(null, 0, 600) }),
  ),
);

/** The specified limits, computed without the domain functions under test. */
function getExpectedLimits({ stores, engine }) {
  const { safetyCeiling, hearingProtection, hearingLimit } = stores.settings.getState();
  const { activeProfile, bluetoothSpeakerNames } = stores.profiles.getState();
  const { type, name } = engine.getOutputDevice();
  const isProtected =
    hearingProtection && type !== 'speaker' && !bluetoothSpeakerNames.includes(name);
  const protectionLimit = isProtected ? hearingLimit : Infinity;
  return {
    effectiveGain: Math.min(activeProfile.boostPercent, safetyCeiling, protectionLimit) / 100,
    peakGain: protectionLimit / 100,
  };
}

function assertLevel(app) {
  const { engine, effects, globalEffect } = app;
  if (engine.status !== 'playing') return;
  const { effectiveGain, peakGain } = getExpectedLimits(app);
  expect(globalEffect.parameters).toBeNull();
  expect(effects.gain * engine.fadeLevel).toBeLessThanOrEqual(effectiveGain);
  expect(effects.gain * convertDbToGain(computePeakResponseDb(effects))).toBeLessThan(
    peakGain + 1e-9,
  );
}

test('in-app audio through both backends never exceeds the effective gain', async () => {
  const sequenceArbitrary = fc.array(eventArbitrary, { minLength: 80, maxLength: 120 });
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (events) => {
      jest.clearAllTimers();
      const app = await createSoundApp();
      for (const { name, argument, delayMs } of events) {
        const [, applyEvent] = EVENTS[name];
        applyEvent(app, argument);
        assertLevel(app);
        if (delayMs === null) continue;
        await jest.advanceTimersByTimeAsync(delayMs);
        assertLevel(app);
      }
    }),
  );
});
