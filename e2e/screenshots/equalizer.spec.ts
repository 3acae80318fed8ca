import { captureVariants } from './variants';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

async function openCustomEqualizer(app: PreviewApp) {
  await app.playTrack('Last Light', 72_000);
  await app.openTab('Equalizer');
  await app.runScript(({ stores }) => {
    const { setBandGain, setBass, setVirtualizer } = stores.equalizer.getState();
    [5, 3, 4, -2.5, 6.5].forEach((gainDb, bandIndex) => setBandGain(bandIndex, gainDb));
    setBass(60);
    setVirtualizer(35);
  });
}

captureVariants('equalizer', openCustomEqualizer);

test('equalizer in a small landscape window', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.launchApp();
  await openCustomEqualizer(app);
  await app.saveScreenshot('equalizer-small-landscape');
});

test('equalizer flat and off', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Equalizer');
  await app.saveScreenshot('equalizer-flat');
  await app.getButton('Rock').click();
  await page.getByRole('switch', { name: 'Equalizer' }).click();
  await app.saveScreenshot('equalizer-off');
});

test('equalizer preset sheets', async ({ app, page }) => {
  await app.launchApp();
  await openCustomEqualizer(app);
  await app.getButton('Save as my preset').click();
  await app.fillSheetField('rock');
  await app.getButton('Save').click();
  await app.saveScreenshot('equalizer-save-error');

  await page.getByRole('textbox').fill('Late night drive');
  await app.getButton('Save').click();
  await app.getButton('Choose a preset').click();
  await app.saveScreenshot('equalizer-presets');
  await app.getButton('Rename Late night drive').click();
  await app.saveScreenshot('equalizer-rename');
  await app.getButton('Cancel').click();
  await app.getButton('Delete Late night drive').click();
  await app.saveScreenshot('equalizer-delete');
});

test('equalizer with extreme gains and a long preset name', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp({ settings: { theme: 'sunsetBlaze' } });
  await app.runScript(({ services, stores }) => {
    const { setBandGain, savePreset } = stores.equalizer.getState();
    services.audioEngine.changeRoute({ type: 'wired', name: 'Headphones' });
    stores.profiles.getState().updateProfile('wired', { enabled: false });
    [15, 15, -15, 15, -15].forEach((gainDb, bandIndex) => setBandGain(bandIndex, gainDb));
    savePreset('Late night drive along the coast with the windows down');
  });
  await app.saveScreenshot('boost-long-preset-name');
  await app.openTab('Equalizer');
  await app.saveScreenshot('equalizer-long-preset-name');
  await app.getButton('Choose a preset').click();
  await app.saveScreenshot('equalizer-presets-long-name');
});
