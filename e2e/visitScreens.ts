import type { Locator, Page } from '@playwright/test';

import { addSamplePlaylists } from './libraryData';
import { openSegment } from './openSegment';
import type { PreviewApp } from './PreviewApp';

interface Visitor {
  app: PreviewApp;
  page: Page;
  /** Reports the screen once `content`, an element of it, is visible. */
  visitScreen(screenName: string, content: Locator): Promise<void>;
  /** Presses `trigger`, reports the sheet that it opens, and closes the sheet with Back. */
  visitSheet(sheetName: string, trigger: Locator): Promise<void>;
}

async function visitOnboarding({ app, visitScreen }: Visitor) {
  const buttonNames = { warning: 'I understand', protection: 'Turn on', permission: 'Continue' };
  for (const [pageName, buttonName] of Object.entries(buttonNames)) {
    await visitScreen(`onboarding-${pageName}`, app.getButton(buttonName));
    await app.getButton(buttonName).click();
  }
}

async function visitSoundScreens({ app, page, visitScreen, visitSheet }: Visitor) {
  await app.openTab('Boost');
  await visitScreen('boost', app.getButton('MAX'));
  await visitSheet('boost-confirm', app.getButton('MAX'));
  await visitSheet('boost-output', app.getButton(/^Current output/));
  await app.openTab('Equalizer');
  await visitScreen('equalizer', page.getByRole('slider', { name: '60 Hz' }));
  await visitSheet('equalizer-presets', app.getButton('Choose a preset'));
  await visitSheet('equalizer-save', app.getButton('Save as my preset'));
}

async function visitLibrary({ app, page, visitScreen, visitSheet }: Visitor) {
  await addSamplePlaylists(app);
  await openSegment(app, page, 'favorites');
  await visitScreen('favorites-empty', app.getButton('Browse songs'));
  await openSegment(app, page, 'albums');
  await visitScreen('albums', app.getButton(/^Coastal/));
  await app.getButton(/^Coastal/).click();
  await visitScreen('album', app.getButton(/^Last Light/));
  await app.getButton('Back').click();

  await openSegment(app, page, 'playlists');
  await visitScreen('playlists', app.getButton(/^Gym/));
  await app.getButton(/^Gym/).click();
  await visitScreen('playlist', app.getButton(/^Redline/));
  await visitSheet('playlist-delete', app.getButton('Delete playlist'));
  await app.getButton('Add songs').click();
  await visitScreen('track-picker', page.getByRole('checkbox', { name: 'Afterglow' }));
  await app.getButton('Back').click();
  await app.getButton('Delete playlist').waitFor();
  await app.getButton('Back').click();

  await openSegment(app, page, 'songs');
  await visitScreen('songs', app.getButton(/^Afterglow/));
  await visitSheet('songs-sort', app.getButton(/^Sort by/));
  await visitSheet('track-menu', app.getButton('More options for Afterglow'));
}

async function visitPlayer({ app, page, visitScreen, visitSheet }: Visitor) {
  await app.openTab('Player');
  await visitScreen('player-empty', page.getByText('Nothing playing'));
  await app.playTrack('Last Light', 72_500);
  await app.getButton('Pause').click();
  await visitScreen('player', page.getByRole('slider', { name: 'Deck style' }));
  await visitSheet('sleep-timer', app.getButton('Sleep timer'));
  await app.getButton('Lyrics').click();
  await visitScreen('lyrics', app.getButton(/^Hold on/).first());
  await visitSheet('lyrics-menu', app.getButton('Lyrics options'));
  await app.getButton('Queue').click();
  await visitScreen('queue', page.getByRole('slider', { name: 'Reorder Last Light' }));
  await app.getButton('Back').click();

  await app.getButton('Party mode').click();
  await visitScreen('party', app.getButton('Hide controls'));
  await visitSheet('party-color', app.getButton('Change color: Purple'));
  await visitSheet('party-warning', page.getByRole('switch', { name: /^Strobe/ }));
  await app.getButton('Close').click();
}

async function visitTrimmer({ app, page, visitScreen, visitSheet }: Visitor) {
  await openSegment(app, page, 'songs');
  await app.getButton('More options for Afterglow').click();
  await app.getButton('Trim ringtone').click();
  await visitScreen('trimmer', page.getByRole('slider', { name: 'Clip end' }));
  await visitSheet('trimmer-saved', app.getButton('Save'));
  await app.getButton('Back').click();
}

async function visitSettings({ app, page, visitScreen, visitSheet }: Visitor) {
  await app.openTab('Settings');
  await visitScreen('settings', page.getByRole('radiogroup', { name: 'Theme' }));
  await visitSheet('settings-deck', app.getButton(/^Default deck/));
  await visitSheet('settings-language', app.getButton(/^Language/));
  await app.getButton(/^Speaker/).click();
  await visitScreen('profile', page.getByRole('switch', { name: /^Use this profile/ }));
  await app.getButton('Back').click();
  await app.getButton(/^Saved ringtones/).click();
  await visitScreen('ringtones', app.getButton('Set as ringtone'));
  await app.getButton('Back').click();
  await app.getButton(/^About/).click();
  await visitScreen('about', app.getButton('Open-source licenses'));
  await app.getButton('Open-source licenses').click();
  await visitScreen('licenses', app.getButton(/^@/).first());
}

/** Opens every screen and main sheet, starting at the first run, and calls `onVisit` on each. */
export async function visitScreens(
  app: PreviewApp,
  page: Page,
  onVisit: (screenName: string) => Promise<void>,
) {
  const visitor: Visitor = {
    app,
    page,
    async visitScreen(screenName, content) {
      await content.waitFor();
      await onVisit(screenName);
    },
    async visitSheet(sheetName, trigger) {
      await trigger.click();
      await visitor.visitScreen(sheetName, page.getByRole('dialog'));
      await app.runScript(({ services }) => services.appHost.pressBack());
      await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
    },
  };
  await visitOnboarding(visitor);
  await visitPlayer(visitor);
  await visitSoundScreens(visitor);
  await visitLibrary(visitor);
  await visitTrimmer(visitor);
  await visitSettings(visitor);
}
