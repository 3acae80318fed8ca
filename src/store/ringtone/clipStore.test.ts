import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { CLIP_OPTIONS, getFirstTrack, saveClip } from '../../../test/helpers/saveClip';

jest.useFakeTimers();

const CLIP_URI = 'file:///documents/ringtones/Afterglow.wav';
const EMPTY_STORAGE = { clips: [], fileUris: [] };

let app;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await createTestApp();
});

async function readStorage() {
  app.services.databaseFile.isWriteFailing = false;
  const { stores, services } = await app.restartApp();
  const fileUris = [...services.fileStore.files.keys()].filter((uri) => uri.endsWith('.wav'));
  return { clips: stores.clips.getState().clips, fileUris };
}

test('a save exports the range and its fade', async () => {
  await saveClip(app);
  const { uri: sourceUri } = getFirstTrack(app);
  expect(app.services.ringtoneService.exportRequests).toEqual([
    { sourceUri, outputUri: CLIP_URI, startMs: 64_000, endMs: 92_500, fadeInMs: 2000 },
  ]);
});

test('a saved clip outlives its source track and a restart', async () => {
  const { clip } = await saveClip(app);
  app.services.mediaLibrary.assets = [];
  app.stores.library.getState().deleteTracks(app.trackIds);
  expect(await readStorage()).toEqual({ clips: [clip], fileUris: [CLIP_URI] });
});

test('a second clip of a track gets its own name and is listed first', async () => {
  await saveClip(app);
  await saveClip(app);
  const { clips } = await readStorage();
  expect(clips.map(({ name }) => name)).toEqual(['Afterglow (2)', 'Afterglow']);
});

test('a file without a row is not overwritten', async () => {
  app.services.fileStore.writeBytes(CLIP_URI, Uint8Array.of(1));
  expect((await saveClip(app)).clip.name).toBe('Afterglow (2)');
});

test('a title without a usable character gets the default name', async () => {
  app = await createTestApp({ assets: [createAsset({ title: '???' })] });
  expect((await saveClip(app)).clip.name).toBe('Ringtone');
});

test('a clip of more than 40 s is rejected', async () => {
  expect(await saveClip(app, { ...CLIP_OPTIONS, startMs: 0 })).toEqual({ status: 'rejected' });
});

test('a save is rejected while another is running', async () => {
  const results = await Promise.all([saveClip(app), saveClip(app)]);
  expect(results.map(({ status }) => status)).toEqual(['saved', 'rejected']);
});

test.each([
  ['fileStore', { isStorageFull: true }, 'storageFull'],
  ['databaseFile', { isWriteFailing: true }, 'storageFull'],
  ['ringtoneService', { undecodableFromMs: 70_000 }, 'undecodable'],
])('a failure in %s (%j) reports %s and stores nothing', async (serviceName, fault, cause) => {
  Object.assign(app.services[serviceName], fault);
  expect(await saveClip(app)).toEqual({ status: 'failed', cause });
  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

test('deleting a clip removes its file and its row', async () => {
  const { clip } = await saveClip(app);
  app.stores.clips.getState().deleteClip(clip);
  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

test('a failed share shows a toast', async () => {
  const { clip } = await saveClip(app);
  app.services.fileStore.deleteFile(CLIP_URI);
  await app.stores.clips.getState().shareClip(clip);
  expect(app.toasts).toEqual([{ type: 'error', message: 'Could not share this clip.' }]);
});
