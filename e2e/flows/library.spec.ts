import { expect, test } from '../fixtures';
import { addGeneratedTracks } from '../libraryData';

test('dragging the fast-scroll thumb shows the rows that its label names', async ({
  app,
  page,
}) => {
  await app.launchApp({ configureServices: addGeneratedTracks });
  await app.openTab('Library');
  await page.getByPlaceholder('Search 1,284 songs').waitFor();
  await expect(page.getByRole('progressbar')).toBeHidden();

  const slider = page.getByRole('slider', { name: 'Fast scroll' });
  await app.dragBy(slider.locator('div'), 0, 405);

  await expect(slider).toHaveAttribute('aria-valuetext', 'Q');
  await expect(app.getButton(/^Quiet/).first()).toBeVisible();
});
