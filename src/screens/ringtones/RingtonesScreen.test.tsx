import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';
import { saveClip } from '../../../test/helpers/saveClip';

jest.useFakeTimers();

let app, clip;

beforeEach(async () => {
  app = await createTestApp();
  clip = (await saveClip(app)).clip;
  app.stores.library.getState().deleteTracks([clip.sourceTrackId]);
  await renderApp(app, 'Settings');
  await pressControl(/Saved ringtones/);
});

describe('a clip whose source track was deleted', () => {
  test('plays', async () => {
    await pressControl('Play Afterglow');
    const expected = { status: 'playing', source: { uri: clip.outputUri } };
    expect(app.services.audioEngine).toMatchObject(expected);
  });

  test('stops playing when another tab opens', async () => {
    await pressControl('Play Afterglow');
    await pressControl('Boost', 'tab');
    expect(app.services.audioEngine.status).toBe('paused');
  });

  test('can be set as the ringtone', async () => {
    app.services.ringtoneService.isPermissionGranted = true;
    await pressControl('Set as ringtone');
    expect(app.services.ringtoneService.ringtoneUri).toBe(clip.outputUri);
  });

  test('can be shared', async () => {
    await pressControl('Share Afterglow');
    expect(app.services.ringtoneService.sharedUris).toEqual([clip.outputUri]);
  });

  test('is kept when its deletion is cancelled', async () => {
    await pressControl('Delete Afterglow');
    await pressControl('Cancel');
    expect(app.stores.clips.getState().clips).toEqual([clip]);
  });

  test('is replaced by the empty state when its deletion is confirmed', async () => {
    await pressControl('Delete Afterglow');
    await pressControl('Delete');
    expect(screen.getByText('No ringtones yet')).toBeOnTheScreen();
  });
});
