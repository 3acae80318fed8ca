import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp, type TestApp } from '../../../test/helpers/createTestApp';
import { MAX_LRC_SIZE_BYTES } from '../../domain/lyrics';

const AUDIO_PATH = '/storage/emulated/0/Music/v1.0/a#b%20?.MP3';
const SIDECAR_URI = 'file:///storage/emulated/0/Music/v1.0/a%23b%2520%3F.lrc';
const SAVE_ERROR = { type: 'error', message: expect.stringContaining('Could not save') };

let app: TestApp;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await createTestApp({ assets: [createAsset({ path: AUDIO_PATH }), createAsset()] });
});

function attachText(text: string) {
  app.services.fileStore.setPickedText(text);
  return app.stores.lyrics.getState().attachLyrics(app.trackIds[0]);
}

function writeSidecarFile(text: string) {
  app.services.fileStore.writeBytes(SIDECAR_URI, Uint8Array.from(Buffer.from(text)));
}

async function loadLyrics({ stores, trackIds: [trackId] } = app) {
  await stores.lyrics.getState().loadLyrics(trackId);
  return stores.lyrics.getState().getLyrics(trackId);
}

function createLyrics(text: string) {
  return { status: 'ready', rows: [{ timeMs: 1000, texts: [text] }] };
}

describe('loadLyrics', () => {
  test('reports missing lyrics without a toast', async () => {
    expect(await loadLyrics()).toEqual({ status: 'missing' });
    expect(app.toasts).toEqual([]);
  });

  test('finds a sidecar file whose name contains #, % and ?', async () => {
    writeSidecarFile('[00:01]sidecar');
    expect(await loadLyrics()).toEqual(createLyrics('sidecar'));
  });

  test('reports the cause for an invalid sidecar file', async () => {
    writeSidecarFile('plain text');
    expect(await loadLyrics()).toEqual({ status: 'failed', cause: 'noTimedLines' });
  });

  test('prefers the attachment to a sidecar file', async () => {
    writeSidecarFile('[00:01]sidecar');
    await attachText('[00:01]attached');
    expect(await loadLyrics()).toEqual(createLyrics('attached'));
  });

  test('discards a read that finishes after a later request', async () => {
    writeSidecarFile('[00:01]sidecar');
    const { fileStore } = app.services;
    const { getLyrics, loadLyrics: loadTrackLyrics } = app.stores.lyrics.getState();
    fileStore.readBytes = (uri) =>
      new Promise((resolve) => setTimeout(resolve, 0, fileStore.files.get(uri)));
    await Promise.all(app.trackIds.map(loadTrackLyrics));
    expect(getLyrics(app.trackIds[1])).toEqual({ status: 'missing' });
  });
});

describe('attachLyrics', () => {
  test('confirms with a toast', async () => {
    await attachText('[00:01]attached');
    expect(app.toasts).toEqual([{ type: 'success', message: 'Lyrics attached' }]);
  });

  test('stores a copy that survives the deletion of the original and a restart', async () => {
    await attachText('[00:01]attached');
    app.services.fileStore.deleteFile(app.services.fileStore.pickedUri);
    expect(await loadLyrics(await app.restartApp())).toEqual(createLyrics('attached'));
  });

  test('shows no toast when the picker is cancelled', async () => {
    await app.stores.lyrics.getState().attachLyrics(app.trackIds[0]);
    expect(app.toasts).toEqual([]);
  });

  test('keeps the previous attachment when the file is invalid', async () => {
    await attachText('[00:01]previous');
    await attachText('plain text');
    expect(app.toasts.at(-1)?.message).toMatch(/^Could not read lyrics.*no timed lines/);
    expect(await loadLyrics()).toEqual(createLyrics('previous'));
  });

  test('keeps the previous attachment when storage is full', async () => {
    await attachText('[00:01]previous');
    app.services.fileStore.isStorageFull = true;
    await attachText('[00:01]replacement');
    expect(app.toasts.at(-1)).toEqual(SAVE_ERROR);
    expect(await loadLyrics()).toEqual(createLyrics('previous'));
  });

  test('shows only the save error when the database write fails', async () => {
    app.services.databaseFile.isWriteFailing = true;
    await attachText('[00:01]attached');
    expect(app.toasts).toEqual([SAVE_ERROR]);
  });

  test('rejects an oversized file without reading it', async () => {
    const readBytes = jest.spyOn(app.services.fileStore, 'readBytes');
    await attachText(' '.repeat(MAX_LRC_SIZE_BYTES + 1));
    expect(app.toasts.at(-1)?.message).toMatch(/larger than 1 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('removeLyrics', () => {
  beforeEach(() => attachText('[00:01]attached'));

  test('deletes the copy and keeps the original', async () => {
    const { fileStore } = app.services;
    await app.stores.lyrics.getState().removeLyrics(app.trackIds[0]);
    expect([...fileStore.files.keys()]).toEqual([fileStore.pickedUri]);
  });

  test('keeps the copy while the database still refers to it', async () => {
    app.services.databaseFile.isWriteFailing = true;
    await app.stores.lyrics.getState().removeLyrics(app.trackIds[0]);
    app.services.databaseFile.isWriteFailing = false;
    expect(await loadLyrics(await app.restartApp())).toEqual(createLyrics('attached'));
  });
});
