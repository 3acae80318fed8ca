import { createTestEngine, flushCommands } from '../device/createTestEngine';
import {
  emitPlayerEvent,
  Event,
  nativePlayer,
  State,
  updateNativePlayer,
} from '../device/fakeTrackPlayer';
import { createTestApp } from '../helpers/createTestApp';

let playback;

async function sendRemoteEvent(event, payload) {
  emitPlayerEvent(event, payload);
  await flushCommands();
}

describe('background controls through the device adapter, with no screen mounted', () => {
  beforeEach(async () => {
    const app = await createTestApp({ services: { audioEngine: createTestEngine() } });
    playback = app.stores.playback;
    playback.getState().playTracks(app.trackIds);
    await flushCommands();
    app.services.appHost.setForeground(false);
  });

  test('pause pauses the player and the store', async () => {
    await sendRemoteEvent(Event.RemotePause);
    expect(nativePlayer.playWhenReady).toBe(false);
    expect(playback.getState().status).toBe('paused');
  });

  test('seek moves the player and the store', async () => {
    await sendRemoteEvent(Event.RemoteSeek, { position: 72.5 });
    expect(nativePlayer.positionSeconds).toBe(72.5);
    expect(playback.getState().position.positionMs).toBe(72_500);
  });

  test('seek after pause stays paused', async () => {
    await sendRemoteEvent(Event.RemotePause);
    await sendRemoteEvent(Event.RemoteSeek, { position: 30 });
    expect(nativePlayer).toMatchObject({ playWhenReady: false, positionSeconds: 30 });
  });

  test.each([Event.RemotePlay, Event.RemotePlayPause])('%s resumes after pause', async (event) => {
    await sendRemoteEvent(Event.RemotePause);
    await sendRemoteEvent(event);
    expect(nativePlayer.playWhenReady).toBe(true);
  });

  test('next plays the following track', async () => {
    await sendRemoteEvent(Event.RemoteNext);
    expect(nativePlayer).toMatchObject({ track: { title: 'Copper Sky' }, playWhenReady: true });
  });

  test('previous returns to the preceding track', async () => {
    await sendRemoteEvent(Event.RemoteNext);
    await sendRemoteEvent(Event.RemotePrevious);
    expect(nativePlayer.track.title).toBe('Afterglow');
  });

  test('stop unloads the track and releases the wake lock', async () => {
    await sendRemoteEvent(Event.RemoteStop);
    expect(nativePlayer).toMatchObject({ track: null, hasWakeLock: false });
  });

  test.each([State.Ended, State.Error])('the native state %s advances the queue', async (state) => {
    updateNativePlayer({ state });
    await flushCommands();
    expect(nativePlayer).toMatchObject({ track: { title: 'Copper Sky' }, playWhenReady: true });
  });
});
