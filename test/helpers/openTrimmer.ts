import type { TestApp } from './createTestApp';
import { advanceTime, pressControl, renderApp } from './renderApp';
import { getFirstTrack } from './saveClip';

/** Renders the app and opens the trimmer from the first track's menu. */
export async function openTrimmer(app: TestApp) {
  await renderApp(app, 'Library');
  await pressControl(`More options for ${getFirstTrack(app).title}`);
  await pressControl('Trim ringtone');
  await advanceTime(300);
}
