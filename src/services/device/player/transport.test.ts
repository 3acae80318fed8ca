import { createTestEngine, flushCommands, SOURCE } from '../../../../test/device/createTestEngine';
import TrackPlayer, {
  nativePlayer,
  State,
  updateNativePlayer,
} from '../../../../test/device/fakeTrackPlayer';

let engine;

beforeEach(async () => {
  engine = createTestEngine();
  engine.load(SOURCE, 72_500);
  await flushCommands();
});

test('load passes the metadata and the position in seconds', () => {
  expect(nativePlayer).toMatchObject({
    track: { url: SOURCE.uri, title: 'Afterglow', artist: 'Mira Vale', duration: 222 },
    positionSeconds: 72.5,
  });
});

test('load keeps the play state', async () => {
  engine.play();
  engine.load({ ...SOURCE, title: 'Next' }, 0);
  await flushCommands();
  expect(nativePlayer).toMatchObject({ track: { title: 'Next' }, playWhenReady: true });
});

test('a blank source URI is replaced with a missing file', async () => {
  engine.load({ ...SOURCE, uri: ' ' }, 0);
  await flushCommands();
  expect(nativePlayer.track.url).toBe('file:///missing');
});

test('setArtwork keeps the other metadata', async () => {
  engine.setArtwork('file:///artwork.jpg');
  await flushCommands();
  expect(nativePlayer.track).toMatchObject({ title: 'Afterglow', artwork: 'file:///artwork.jpg' });
});

test('setArtwork ignores a blank URI', async () => {
  engine.setArtwork('');
  await flushCommands();
  expect(TrackPlayer.updateNowPlayingMetadata).not.toHaveBeenCalled();
});

test('load waits for a slow stop', async () => {
  const reset = TrackPlayer.reset.getMockImplementation();
  TrackPlayer.reset.mockImplementation(() =>
    new Promise((resolve) => setTimeout(resolve, 300)).then(reset),
  );
  engine.stop();
  engine.load(SOURCE, 0);
  await jest.advanceTimersByTimeAsync(300);
  expect(nativePlayer.track).toMatchObject({ url: SOURCE.uri });
});

test('pause resolves after the player has paused', async () => {
  updateNativePlayer({ playWhenReady: true });
  await engine.pause();
  expect(nativePlayer.playWhenReady).toBe(false);
});

test('play after the end restarts the source', async () => {
  updateNativePlayer({ state: State.Ended });
  engine.play();
  await flushCommands();
  expect(nativePlayer).toMatchObject({
    state: State.Ready,
    positionSeconds: 0,
    playWhenReady: true,
  });
});

test.each([State.Ended, State.Error])('seek in state %s prepares the source', async (state) => {
  updateNativePlayer({ state });
  engine.seek(5000);
  await flushCommands();
  expect(nativePlayer).toMatchObject({ state: State.Ready, positionSeconds: 5 });
});
