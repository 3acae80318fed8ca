import { captureVariants } from './variants';
import type { OutputDevice } from '../../src/domain/sound/output';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

async function playAtCeiling(app: PreviewApp) {
  await app.playTrack('Last Light', 72_000);
  await app.runScript(({ stores }) => {
    stores.equalizer.getState().selectPreset('rock');
    stores.boost.getState().requestBoost(200);
    stores.boost.getState().confirmBoost();
  });
}

async function connectDevice(app: PreviewApp, device: OutputDevice) {
  await app.runScript(({ services }, output) => services.audioEngine.changeRoute(output), device);
}

captureVariants('boost', playAtCeiling);

captureVariants('boost-confirm', async (app) => {
  await app.runScript(({ stores }) => stores.boost.getState().requestBoost(150));
});

captureVariants('profile', async (app, page) => {
  await app.runScript(({ stores }) => stores.boost.getState().requestBoost(90));
  await app.openTab('Settings');
  await page.getByRole('button', { name: /90/ }).click();
});

test('boost in a small landscape window', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.launchApp();
  await playAtCeiling(app);
  await app.saveScreenshot('boost-small-landscape');
});

test('boost at both ends of the scale', async ({ app }) => {
  await app.launchApp({ settings: { safetyCeiling: 200 } });
  await app.runScript(({ stores }) => stores.boost.getState().requestBoost(0));
  await app.saveScreenshot('boost-muted');
  await playAtCeiling(app);
  await app.saveScreenshot('boost-maximum');
});

test('boost outputs and hearing limits', async ({ app, page }) => {
  await app.launchApp();
  await connectDevice(app, { type: 'hearingAid', name: 'Clarity H2' });
  await app.getButton('150%').click();
  await app.saveScreenshot('boost-hearing-aid');

  await app.runScript(({ stores }) =>
    stores.settings.getState().updateSettings({ hearingProtection: true }),
  );
  await connectDevice(app, { type: 'bluetooth', name: 'Nimbus Buds' });
  await app.saveScreenshot('boost-hearing-protection');
  await app.getButton(/^Current output/).click();
  await app.saveScreenshot('boost-output-sheet');
  await app.getButton(/^Edit profile/).click();
  await app.saveScreenshot('profile-limited');
  await page.getByRole('switch', { name: /^Use this profile/ }).click();
  await app.saveScreenshot('profile-disabled');
});

test('boost for other apps', async ({ app, page }) => {
  await app.launchApp();
  await page.getByRole('switch').click();
  await page.getByText(/^Levels under/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('boost-other-apps-on');
  await app.runScript(({ services }) => services.globalEffect.stopEvent.emit('refused'));
  await app.saveScreenshot('boost-other-apps-refused');
});

test('system level refused by Do Not Disturb', async ({ app, page }) => {
  await app.launchApp({
    configureServices: ({ systemAudio }) => (systemAudio.isDoNotDisturbOn = true),
  });
  await app.dragBy(page.getByRole('slider', { name: 'Ringtone' }), 40, 0);
  await app.saveScreenshot('boost-do-not-disturb');
});

test('boost with the longest route and preset names', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await app.launchApp({ settings: { language: 'es' } });
  await connectDevice(app, { type: 'wired', name: 'Headphones' });
  await app.runScript(({ stores }) => stores.equalizer.getState().setBass(60));
  await app.saveScreenshot('boost-spanish');
});
