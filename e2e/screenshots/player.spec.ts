import type { Page } from '@playwright/test';

import { captureVariants } from './variants';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

const ACTION_INDEXES = { favorite: 0, lyrics: 1, sleepTimer: 2 };

/** Presses a round action by its index, so it works in every language. */
function pressAction(page: Page, name: keyof typeof ACTION_INDEXES) {
  return page.getByTestId('player-actions').getByRole('button').nth(ACTION_INDEXES[name]).click();
}

async function openPlayer(app: PreviewApp, title = 'Last Light') {
  await app.openTab('Player');
  await app.playTrack(title, 72_500);
}

/** Replaces the contents of the sample's same-name .lrc file. */
function setSampleLyrics(app: PreviewApp, source: string) {
  return app.runScript(({ services: { fileStore } }, text) => {
    const uri = [...fileStore.files.keys()].find((key) => key.endsWith('.lrc'))!;
    fileStore.writeBytes(uri, new TextEncoder().encode(text));
  }, source);
}

captureVariants('player', (app) => openPlayer(app));

captureVariants('player-lyrics', async (app, page) => {
  await openPlayer(app);
  await pressAction(page, 'lyrics');
});

test('player states', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Player');
  await app.saveScreenshot('player-empty');
  await openPlayer(app);
  for (const name of ['Shuffle', 'Repeat off', 'Repeat all']) await app.getButton(name).click();
  await pressAction(page, 'favorite');
  await app.runScript(({ stores }) => stores.sleepTimer.getState().startMinutesTimer(180));
  await app.saveScreenshot('player-modes');
  await page.setViewportSize({ width: 640, height: 360 });
  await app.saveScreenshot('player-small-landscape');
  await pressAction(page, 'lyrics');
  await app.saveScreenshot('player-lyrics-small-landscape');
});

test('lyrics states', async ({ app, page }) => {
  await app.launchApp();
  await setSampleLyrics(app, 'Plain text');
  await openPlayer(app);
  await pressAction(page, 'lyrics');
  await app.saveScreenshot('player-lyrics-failed');

  await app.playTrack('Afterglow', 1000);
  await app.getButton('Pause').click();
  await app.saveScreenshot('player-lyrics-missing');
  await app.pickFile('Attach .lrc', 'test/fixtures/lyrics/gbk.lrc');
  await app.saveScreenshot('player-lyrics-attach-failed');
  await app.pickFile('Attach .lrc', 'test/fixtures/lyrics/translation-adjacent.lrc');
  await app.saveScreenshot('player-lyrics-translation');
  await page.getByText('Lyrics attached').waitFor({ state: 'detached' });
  await app.getButton('Lyrics options').click();
  await app.saveScreenshot('player-lyrics-menu');
});

test('lyrics missing on a small screen, and loading', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp();
  await openPlayer(app, 'Afterglow');
  await pressAction(page, 'lyrics');
  await app.saveScreenshot('player-lyrics-missing-small');
  await app.runScript(({ services }) => {
    services.fileStore.readBytes = () => new Promise(() => undefined);
  });
  await page.setViewportSize({ width: 390, height: 844 });
  await app.playTrack('Last Light');
  await app.saveScreenshot('player-lyrics-loading');
});

test('sleep timer states', async ({ app, page }) => {
  await app.launchApp();
  await openPlayer(app);
  await pressAction(page, 'sleepTimer');
  await app.saveScreenshot('player-sleep-timer');
  await page.getByText('Custom time').click();
  await page.getByRole('textbox').fill('200');
  await app.getButton('Start').click();
  await app.saveScreenshot('player-sleep-timer-error');
  await page.getByRole('textbox').fill('20');
  await app.getButton('Start').click();
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await pressAction(page, 'sleepTimer');
  await app.saveScreenshot('player-sleep-timer-running');
  await page.setViewportSize({ width: 844, height: 390 });
  await app.saveScreenshot('player-sleep-timer-landscape');
});
