import { createWaveformStore } from './waveformStore';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

jest.useFakeTimers();

let ringtoneService, store;

function openWaveform(serviceState = {}) {
  const services = createFakeServices();
  ringtoneService = Object.assign(services.ringtoneService, serviceState);
  store = createWaveformStore({ services });
  store.getState().openWaveform('content://two-hours', 7_200_000);
}

function countDecodedPeaks(startIndex = 0, endIndex = Infinity) {
  const peaks = store.getState().peaks.slice(startIndex, endIndex);
  return peaks.filter((peak) => peak !== null).length;
}

test('peaks arrive progressively', async () => {
  openWaveform();
  await jest.advanceTimersByTimeAsync(200);
  expect(countDecodedPeaks()).toBe(30);
});

test('opening a two-hour source requests less than five minutes of audio', async () => {
  openWaveform();
  await jest.runAllTimersAsync();
  const durationsMs = ringtoneService.peakRequests.map(({ windowMs, count }) => windowMs * count);
  expect(durationsMs).toEqual([240_000, 36_000]);
});

test('a late viewport is decoded ahead of the peaks before it', async () => {
  openWaveform();
  store.getState().setViewport(7_000_000);
  await jest.advanceTimersByTimeAsync(500);
  expect([countDecodedPeaks(0, 7000), countDecodedPeaks(7000)]).toEqual([0, 60]);
});

test('a viewport change after loading has finished starts it again', async () => {
  openWaveform();
  await jest.runAllTimersAsync();
  store.getState().setViewport(7_140_000);
  await jest.runAllTimersAsync();
  expect(countDecodedPeaks(7140)).toBe(60);
});

test('rapid viewport changes start one request', async () => {
  openWaveform();
  for (let minute = 1; minute <= 100; minute++) store.getState().setViewport(minute * 60_000);
  await jest.advanceTimersByTimeAsync(100);
  expect(ringtoneService.peakRequests.slice(2)).toMatchObject([{ startMs: 6_000_000 }]);
});

test('closing cancels both requests and starts no other', async () => {
  openWaveform();
  store.getState().closeWaveform();
  await jest.runAllTimersAsync();
  expect(ringtoneService.peakRequests.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});

test('a source without decodable audio is undecodable', async () => {
  openWaveform({ undecodableFromMs: 0 });
  await jest.runAllTimersAsync();
  expect(store.getState().isUndecodable).toBe(true);
});

test('damage later in a source shows as silence', async () => {
  openWaveform({ undecodableFromMs: 50_000 });
  await jest.runAllTimersAsync();
  expect(store.getState().isUndecodable).toBe(false);
  expect(store.getState().peaks.indexOf(0)).toBe(50);
});
