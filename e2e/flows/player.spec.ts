import { expect, test } from '../fixtures';

const LAST_LIGHT_DURATION_MS = 214_000;
const THUMB_SIZE = 16;

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.openTab('Player');
  await app.playTrack('Last Light');
  await app.getButton('Pause').click();
  await app.runScript(({ stores }) => stores.playback.getState().seek(0));
});

test('a drag and a tap on the seek bar move the position', async ({ app, page }) => {
  const seekBar = page.getByRole('slider', { name: 'Song position' });
  const travel = (await seekBar.boundingBox())!.width - THUMB_SIZE;
  const getPositionFraction = async () =>
    (await app.runScript(({ services }) => services.audioEngine.positionMs)) /
    LAST_LIGHT_DURATION_MS;

  await app.dragBy(seekBar, travel / 4, 0);
  await expect.poll(getPositionFraction).toBeCloseTo(0.25, 1);

  await seekBar.click();
  await expect.poll(getPositionFraction).toBeCloseTo(0.5, 2);
  await expect(page.getByText('1:47')).toBeVisible();
});

test('5,000 lyric lines scroll to the current line', async ({ app, page }) => {
  await app.runScript(({ services, stores }) => {
    // One line every 40 ms.
    const lines = Array.from(
      { length: 5000 },
      (_, index) =>
        `[${new Date(index * 40).toISOString().slice(14, 23)}]Line ${index} ${'la '.repeat(index % 20)}`,
    );
    services.fileStore.setPickedText(lines.join('\n'));
    services.fileStore.pickFile = async () => services.fileStore.pickedUri;
    stores.playback.getState().seek(160_000);
    return stores.lyrics.getState().attachLyrics(stores.queue.getState().getCurrentTrack()!.id);
  });
  await app.getButton('Lyrics').click();
  await expect(app.getButton('Line 4000')).toBeInViewport({ ratio: 1 });

  await app.runScript(({ stores }) => stores.playback.getState().seek(40_000));
  await expect(app.getButton('Line 1000')).toBeInViewport({ ratio: 1 });
});

test('the track and the position return after a reload', async ({ app, page }) => {
  await app.runScript(({ stores }) => stores.playback.getState().seek(72_000));
  await app.restartApp();
  await app.openTab('Player');
  await expect(page.getByRole('slider', { name: 'Song position' })).toHaveAttribute(
    'aria-valuetext',
    /1:12.*3:34/,
  );
});
