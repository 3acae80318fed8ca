import { captureVariants } from './variants';
import { test } from '../fixtures';

captureVariants('settings', (app) => app.openTab('Settings'));

test('settings sheets', async ({ app, page }) => {
  await app.launchApp();
  await app.playTrack('Last Light');
  await app.openTab('Settings');
  await app.getButton(/Default deck/).click();
  await app.saveScreenshot('settings-deck-sheet');
  await page.keyboard.press('Escape');
  await app.getButton(/About/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-scrolled');
  await app.getButton(/Language/).click();
  await app.saveScreenshot('settings-language-sheet');
});

test('about and licenses', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Settings');
  await app.getButton(/About/).click();
  await app.saveScreenshot('about');
  await app.getButton('Open-source licenses').click();
  await app.saveScreenshot('licenses');
  await app.getButton(/@babel\/runtime/).click();
  await app.saveScreenshot('licenses-sheet');
});
