import fc from 'fast-check';

import { createPlayingApp } from '../../../test/helpers/createPlaybackApp';
import { SPEAKER, WIRED_HEADSET } from '../../../test/helpers/outputDevices';
import { CLIP_OPTIONS, getFirstTrack } from '../../../test/helpers/saveClip';
import { getCurrentEntry } from '../../domain/player/queue';

jest.useFakeTimers();

const ACTIONS = {
  playTracks: (app, index) => app.playTracks(app.trackIds, { startIndex: index }),
  play: (app) => app.play(),
  pause: (app) => app.pause(),
  stop: (app) => app.stop(),
  skipToNext: (app) => app.skipToNext(),
  skipToPrevious: (app) => app.skipToPrevious(),
  seekNearEnd: (app) => app.seek(app.stores.playback.getState().position.durationMs - 3000),
  addToQueue: (app, index) => app.addToQueue([app.trackIds[index]]),
  removeCurrentEntry: (app) =>
    app.removeEntry(getCurrentEntry(app.stores.queue.getState().queue)?.id),
  toggleShuffle: (app) => app.toggleShuffle(),
  cycleRepeatMode: (app) => app.cycleRepeatMode(),
  startMinutesTimer: (app) => app.startMinutesTimer(1),
  startEndOfTrackTimer: (app) => app.startEndOfTrackTimer(),
  cancelTimer: (app) => app.cancelTimer(),
  startPreview: (app) =>
    app.stores.clipPreview.getState().previewRange(getFirstTrack(app), CLIP_OPTIONS),
  changeRoute: (app, index) => app.engine.changeRoute(index === 0 ? SPEAKER : WIRED_HEADSET),
  setInterrupted: (app, index) => app.engine.setInterrupted(index === 0),
  markUnplayable({ engine, services }, index) {
    const { uri } = services.mediaLibrary.assets[index];
    if (engine.source?.uri !== uri) engine.unplayableUris.add(uri);
  },
  advanceTime: (_app, index) => jest.advanceTimersByTime([500, 4000, 55_000][index]),
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(2)), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

function expectConsistentEngine({ engine, stores, getSummary }) {
  if (stores.clipPreview.getState().sourceUri !== null) return;
  const { title, status } = getSummary();
  expect(engine.status !== 'paused').toBe(status === 'playing');
  if (status === 'playing') expect(engine.source.title).toBe(title);
  if (stores.sleepTimer.getState().timer.state === 'idle') expect(engine.fadeLevel).toBe(1);
}

test('outside a preview, the engine agrees with the stores after any sequence of actions', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const app = await createPlayingApp();
      for (const [actionName, index] of steps) {
        ACTIONS[actionName](app, index);
        await jest.advanceTimersByTimeAsync(0);
        expectConsistentEngine(app);
      }
    }),
  );
});
