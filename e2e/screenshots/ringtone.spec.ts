import type { Page } from '@playwright/test';

import { captureVariants } from './variants';
import { i18n } from '../../src/i18n/i18n';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

async function getTranslator(app: PreviewApp) {
  return i18n.getFixedT(await app.runScript(({ stores }) => stores.settings.getState().language));
}

async function openTrimmer(app: PreviewApp) {
  const t = await getTranslator(app);
  await app.openTab('Library');
  await app.getButton(new RegExp(t('common.moreOptions', { name: 'Copper Sky' }))).click();
  await app.getButton(t('library.menu.trimRingtone')).click();
}

async function dragSlider(app: PreviewApp, page: Page, name: string, deltaX: number) {
  await app.dragBy(page.getByRole('slider', { name }), deltaX, 0);
}

async function openRingtones(app: PreviewApp) {
  const t = await getTranslator(app);
  await app.openTab('Settings');
  await app.getButton(new RegExp(t('settings.ringtones.title'))).click();
}

async function openFilledRingtones(app: PreviewApp) {
  await app.playTrack('Last Light');
  await app.runScript(async ({ stores }) => {
    const tracks = stores.library.getState().getAllTracks();
    for (const index of [11, 6, 2, 0]) {
      const options = { startMs: 64_000 + index * 1500, endMs: 92_500, fadeIn: true };
      await stores.clips.getState().saveClip(tracks[index]!, options);
    }
  });
  await openRingtones(app);
}

captureVariants('trimmer', async (app, page) => {
  const t = await getTranslator(app);
  await openTrimmer(app);
  await dragSlider(app, page, t('ringtone.position'), 90);
  await page.getByRole('switch', { name: t('ringtone.fadeIn') }).click();
  await app.getButton(t('ringtone.preview')).click();
  await app.runScript(({ services }) => (services.audioEngine.positionMs += 10_000));
});

test('trimmer loading, limits and progress', async ({ app, page }) => {
  await app.launchApp({
    configureServices: ({ ringtoneService }) => (ringtoneService.isStalled = true),
  });
  await openTrimmer(app);
  await app.saveScreenshot('trimmer-loading');
  await app.runScript(({ services }) => (services.ringtoneService.isStalled = false));
  await dragSlider(app, page, 'Clip end', 108);
  await app.saveScreenshot('trimmer-too-long');
  await dragSlider(app, page, 'Clip start', 255);
  await app.saveScreenshot('trimmer-close-handles');
  await app.runScript(({ services }) => (services.ringtoneService.isStalled = true));
  await app.getButton('Save').click();
  await app.saveScreenshot('trimmer-saving');
});

test('trimmer sheets', async ({ app }) => {
  await app.launchApp({
    settings: { theme: 'sunsetBlaze' },
    configureServices: ({ ringtoneService }) => (ringtoneService.permissionAnswer = false),
  });
  await openTrimmer(app);
  await app.runScript(({ services }) => (services.fileStore.isStorageFull = true));
  await app.getButton('Save').click();
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('trimmer-storage-full');
  await app.runScript(({ services }) => (services.fileStore.isStorageFull = false));
  await app.getButton('Retry').click();
  await app.getButton('Share').waitFor();
  await app.saveScreenshot('trimmer-saved');
  await app.getButton('Set as ringtone').click();
  await app.saveScreenshot('trimmer-permission');
  await app.getButton('Open settings').click();
  await app.saveScreenshot('trimmer-permission-denied');
});

test('trimmer late in a two-hour song', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp({
    configureServices: ({ mediaLibrary }) =>
      mediaLibrary.assets.forEach((asset) => (asset.durationMs = 7_200_000)),
  });
  await openTrimmer(app);
  await page.getByRole('slider', { name: 'Clip position' }).click({ position: { x: 260, y: 24 } });
  await app.saveScreenshot('trimmer-two-hours');
  await page.setViewportSize({ width: 640, height: 360 });
  await dragSlider(app, page, 'Clip end', 70);
  await app.saveScreenshot('trimmer-small-landscape');
});

test('trimmer with a damaged part', async ({ app }) => {
  await app.launchApp({
    configureServices: ({ ringtoneService }) => (ringtoneService.undecodableFromMs = 20_000),
  });
  await openTrimmer(app);
  await app.getButton('Save').click();
  await app.getButton('Retry').waitFor();
  await app.saveScreenshot('trimmer-damaged-part');
});

test('trimmer with an undecodable song', async ({ app }) => {
  await app.launchApp({
    configureServices: ({ ringtoneService }) => (ringtoneService.undecodableFromMs = 0),
  });
  await openTrimmer(app);
  await app.saveScreenshot('trimmer-unreadable');
});

test('trimmer with a song under one second', async ({ app }) => {
  await app.launchApp({
    configureServices: ({ mediaLibrary }) =>
      mediaLibrary.assets.forEach((asset) => (asset.durationMs = 600)),
  });
  await openTrimmer(app);
  await app.saveScreenshot('trimmer-too-short');
});

captureVariants('ringtones', openFilledRingtones);

test('ringtones playing and deleting', async ({ app }) => {
  await app.launchApp();
  await openFilledRingtones(app);
  await app.getButton('Play Copper Sky').click();
  await app.runScript(({ services }) => (services.audioEngine.positionMs += 9000));
  await app.saveScreenshot('ringtones-playing');
  await app.getButton('Delete Copper Sky').click();
  await app.saveScreenshot('ringtones-delete');
});

test('ringtones empty', async ({ app }) => {
  await app.launchApp();
  await openRingtones(app);
  await app.saveScreenshot('ringtones-empty');
});
