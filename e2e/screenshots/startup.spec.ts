import { captureVariants } from './variants';
import { test } from '../fixtures';

captureVariants('onboarding-warning', async (app) => {
  await app.runScript(({ stores }) =>
    stores.settings
      .getState()
      .updateSettings({ warningAccepted: false, onboardingCompleted: false }),
  );
});

test('onboarding offer and permission', async ({ app }) => {
  await app.launchFirstRun();
  await app.getButton('I understand').click();
  await app.saveScreenshot('onboarding-protection');
  await app.getButton('Not now').click();
  await app.saveScreenshot('onboarding-permission');
});

test('database error', async ({ app }) => {
  await app.launchFirstRun({
    configureServices: ({ databaseFile }) => (databaseFile.isOpenFailing = true),
  });
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('error-database');
});

test('failed write', async ({ app }) => {
  await app.launchApp();
  await app.runScript(({ services }) => (services.databaseFile.isWriteFailing = true));
  await app.playTrack('Last Light', 72_000);
  await app.saveScreenshot('error-write');
});

test('render error', async ({ app, page }) => {
  await app.launchApp();
  await app.playTrack('Last Light');
  // Expo's development overlay would cover the recovery screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await app.runScript(({ stores }) => stores.artwork.setState({ getArtworkUri: undefined }));
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('error-render');
});
