import { sendIntent } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { deviceRingtoneService } from './deviceRingtoneService';
import { nativeModules } from '../../../test/device/fakeNativeModules';

jest.mock('expo', () => jest.requireActual('../../../test/device/fakeNativeModules'));
jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { AmpdeckRingtone } = nativeModules;
const CLIP_URI = 'file:///documents/ringtones/Afterglow.wav';

function startPeakRequest() {
  const onPeaks = jest.fn();
  const controller = new AbortController();
  const completion = deviceRingtoneService.readPeaks({}, onPeaks, controller.signal);
  const [requestId] = AmpdeckRingtone.readPeaks.mock.lastCall;
  const emitPeaks = () => AmpdeckRingtone.emit('onPeaks', { requestId, peaks: [0.5] });
  return { onPeaks, controller, completion, requestId, emitPeaks };
}

test('concurrent peak requests receive only their own peaks', () => {
  const [first, second] = [startPeakRequest(), startPeakRequest()];
  second.emitPeaks();
  expect(first.onPeaks).not.toHaveBeenCalled();
  expect(second.onPeaks).toHaveBeenCalledWith([0.5]);
});

test('an abort cancels the native request', () => {
  const { controller, requestId } = startPeakRequest();
  controller.abort();
  expect(AmpdeckRingtone.cancelPeaks).toHaveBeenCalledWith(requestId);
});

test('peaks that arrive after an abort are dropped', () => {
  const { controller, emitPeaks, onPeaks } = startPeakRequest();
  controller.abort();
  emitPeaks();
  expect(onPeaks).not.toHaveBeenCalled();
});

test('a failed peak request removes its listener', async () => {
  AmpdeckRingtone.readPeaks.mockRejectedValue(new Error('Decoding failed.'));
  await expect(startPeakRequest().completion).rejects.toThrow('Decoding failed.');
  expect(AmpdeckRingtone.listenerCount('onPeaks')).toBe(0);
});

test('export progress is reported as a fraction until the export ends', async () => {
  const onProgress = jest.fn();
  const result = deviceRingtoneService.exportClip({}, onProgress);
  AmpdeckRingtone.emit('onExportProgress', { percent: 40 });
  expect(await result).toBe('saved');
  AmpdeckRingtone.emit('onExportProgress', { percent: 10 });
  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

test.each([
  ['ERR_CLIP_WRITE', 'storageFull'],
  ['ERR_AUDIO_DECODE', 'undecodable'],
])('the export error %s is reported as %s', async (code, expected) => {
  jest.spyOn(console, 'warn').mockImplementation();
  AmpdeckRingtone.exportClip.mockRejectedValue(Object.assign(new Error('Failed.'), { code }));
  expect(await deviceRingtoneService.exportClip({}, jest.fn())).toBe(expected);
});

test('setRingtone rejects when Android ignores the change', async () => {
  AmpdeckRingtone.setRingtone.mockResolvedValue(false);
  await expect(deviceRingtoneService.setRingtone(CLIP_URI)).rejects.toThrow('did not accept');
});

test('a clip is shared as WAV audio', async () => {
  await deviceRingtoneService.shareClip(CLIP_URI);
  expect(shareAsync).toHaveBeenCalledWith(CLIP_URI, { mimeType: 'audio/x-wav' });
});

test('the permission screen is opened by its intent action', async () => {
  await deviceRingtoneService.openPermissionSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.action.MANAGE_WRITE_SETTINGS');
});
