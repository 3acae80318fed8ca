import { createTestApp } from '../../../test/helpers/createTestApp';
import { saveClip } from '../../../test/helpers/saveClip';

jest.useFakeTimers();

const SUCCESS_TOAST = { type: 'success', message: '“Afterglow” is now your ringtone' };

let app, clip, ringtoneService, store;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await createTestApp();
  clip = (await saveClip(app)).clip;
  ringtoneService = app.services.ringtoneService;
  store = app.stores.systemRingtone;
});

async function visitPermissionSettings(permissionAnswer) {
  ringtoneService.permissionAnswer = permissionAnswer;
  await store.getState().requestPermission(clip);
  await jest.advanceTimersByTimeAsync(1000);
}

test('with the permission, the ringtone is set without a prompt', async () => {
  ringtoneService.isPermissionGranted = true;
  await store.getState().setRingtone(clip);
  expect(ringtoneService.ringtoneUri).toBe(clip.outputUri);
  expect(store.getState().promptClip).toBeNull();
});

test('without the permission, the user is prompted first', async () => {
  await store.getState().setRingtone(clip);
  expect(store.getState().promptClip).toBe(clip);
  expect(ringtoneService.ringtoneUri).toBeNull();
});

test('returning with the permission sets the ringtone and confirms it', async () => {
  await visitPermissionSettings(true);
  expect(ringtoneService.ringtoneUri).toBe(clip.outputUri);
  expect(app.toasts).toEqual([SUCCESS_TOAST]);
});

test('returning without the permission reports that the ringtone was not set', async () => {
  await visitPermissionSettings(false);
  expect(app.toasts).toMatchObject([{ type: 'error', message: expect.stringMatching(/not set/) }]);
});

test('Retry on that report repeats the request', async () => {
  await visitPermissionSettings(false);
  ringtoneService.permissionAnswer = true;
  app.toasts[0].action.onPress();
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.toasts[1]).toEqual(SUCCESS_TOAST);
});

test('a declined request does not resume on a later return', async () => {
  await visitPermissionSettings(false);
  ringtoneService.permissionAnswer = true;
  await ringtoneService.openPermissionSettings();
  await jest.advanceTimersByTimeAsync(1000);
  expect(ringtoneService.ringtoneUri).toBeNull();
});

test('a failure to set the ringtone is reported', async () => {
  app.services.fileStore.deleteFile(clip.outputUri);
  await visitPermissionSettings(true);
  expect(app.toasts).toMatchObject([{ message: expect.stringMatching(/^Could not set/) }]);
});

test('settings that do not open are replaced by instructions', async () => {
  jest.spyOn(ringtoneService, 'openPermissionSettings').mockRejectedValue(new Error('No activity'));
  await visitPermissionSettings(true);
  expect(app.toasts).toMatchObject([{ message: expect.stringMatching(/Modify system settings/) }]);
});
