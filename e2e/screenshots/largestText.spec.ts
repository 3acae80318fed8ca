import { test } from '../fixtures';
import { visitScreens } from '../visitScreens';

test('every screen and main sheet at the largest font size', async ({ app, page }) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 780 });
  await app.launchFirstRun({ fontScale: 2 });
  await visitScreens(app, page, (screenName) => app.saveScreenshot(`largest-text-${screenName}`));
});
