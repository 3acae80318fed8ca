import { createTestApp } from '../../../test/helpers/createTestApp';
import { CLIP_OPTIONS, getFirstTrack, saveClip } from '../../../test/helpers/saveClip';

jest.useFakeTimers();

let app, audioEngine, playback;

beforeEach(async () => {
  app = await createTestApp();
  audioEngine = app.services.audioEngine;
  playback = app.stores.playback;
  playback.getState().playTracks(app.trackIds, { startIndex: 1 });
  await jest.advanceTimersByTimeAsync(5000);
});

async function startPreview(changes = {}) {
  app.stores.clipPreview
    .getState()
    .previewRange(getFirstTrack(app), { ...CLIP_OPTIONS, ...changes });
  await jest.advanceTimersByTimeAsync(0);
}

function isPreviewing() {
  return app.stores.clipPreview.getState().sourceUri !== null;
}

function expectRestoredPlayback() {
  expect(isPreviewing()).toBe(false);
  expect(app.stores.queue.getState().queue.currentIndex).toBe(1);
  expect(audioEngine).toMatchObject({
    source: { title: 'Copper Sky' },
    positionMs: 5000,
    status: 'paused',
    fadeLevel: 1,
  });
}

test('a preview pauses the music and plays from the range start', async () => {
  await startPreview();
  expect(playback.getState().status).toBe('paused');
  expect(audioEngine).toMatchObject({
    source: { title: 'Afterglow' },
    positionMs: 64_000,
    status: 'playing',
  });
});

test('a preview ends at the range end, between two position events', async () => {
  await startPreview({ endMs: 65_200 });
  await jest.advanceTimersByTimeAsync(1199);
  expect(isPreviewing()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expectRestoredPlayback();
});

test('the end of the previewed source does not advance the queue', async () => {
  await startPreview();
  audioEngine.events.ended.emit();
  expectRestoredPlayback();
});

test('the fade stays silent until the audio starts', async () => {
  audioEngine.setInterrupted(true);
  await startPreview();
  expect(audioEngine.fadeLevel).toBe(0);
});

test('the fade has the duration of the exported fade', async () => {
  await startPreview();
  expect(audioEngine.calls.at(-1)).toEqual({ method: 'setFade', args: [1, 2000] });
});

test('the fade level is restored only after the pause', async () => {
  await startPreview();
  audioEngine.calls.length = 0;
  app.stores.clipPreview.getState().stopPreview();
  expect(audioEngine.calls.map(({ method }) => method)).toEqual(['pause', 'setFade', 'load']);
});

test('the level of a fading sleep timer returns after a preview', async () => {
  app.stores.sleepTimer.getState().startMinutesTimer(1);
  await jest.advanceTimersByTimeAsync(54_500);
  await startPreview();
  app.stores.clipPreview.getState().stopPreview();
  expect(audioEngine.fadeLevel).toBe(0.25);
});

test.each([
  ['a pause command', () => audioEngine.events.remoteCommand.emit({ type: 'pause' })],
  ['a native pause', () => audioEngine.pause()],
  ['entering the background', () => app.services.appHost.setForeground(false)],
])('%s ends the preview', async (_description, interruptPreview) => {
  await startPreview();
  interruptPreview();
  await jest.advanceTimersByTimeAsync(0);
  expectRestoredPlayback();
});

test('music resumed during a preview is not paused at the range end', async () => {
  await startPreview();
  playback.getState().play();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(audioEngine).toMatchObject({ status: 'playing', positionMs: 45_000, fadeLevel: 1 });
});

test('an unplayable source ends the preview with one toast', async () => {
  audioEngine.unplayableUris.add(getFirstTrack(app).uri);
  await startPreview();
  expectRestoredPlayback();
  expect(app.toasts).toMatchObject([{ message: expect.stringMatching(/^Could not play this/) }]);
});

test('a saved clip plays from its own file without a second fade', async () => {
  const { clip } = await saveClip(app);
  app.stores.clipPreview.getState().previewClip(clip);
  expect(audioEngine).toMatchObject({
    source: { uri: clip.outputUri },
    positionMs: 0,
    fadeLevel: 1,
  });
});
