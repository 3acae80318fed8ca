import type { Page } from '@playwright/test';

import { getDialPoint, RING_RADIUS } from '../../src/domain/sound/dial';
import { DIAL_SIZE } from '../../src/screens/boost/dial/dialLayout';
import { expect, test } from '../fixtures';

const DRAG_STEP_PERCENT = 5;

const getDial = (page: Page) =>
  page.getByRole('slider', { name: 'Boost level', includeHidden: true });

/** Drags along the ring. A position below 0 continues through the gap to the top of the scale. */
async function dragDial(page: Page, startPercent: number, endPercent: number) {
  await getDial(page).hover();
  const box = (await getDial(page).boundingBox())!;
  const stepPercent = Math.sign(endPercent - startPercent) * DRAG_STEP_PERCENT;
  for (let percent = startPercent; percent !== endPercent + stepPercent; percent += stepPercent) {
    const { x, y } = getDialPoint(percent, RING_RADIUS);
    await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y);
    if (percent === startPercent) await page.mouse.down();
  }
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.launchApp());

test('a dial drag asks once above 100% and then stops at the ceiling', async ({ app, page }) => {
  await dragDial(page, 100, 140);
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', '100%');
  await app.getButton('Boost').click();
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', '105%');

  await dragDial(page, 105, 180);
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', '150%');
  await expect(page.getByText('Limited by safety ceiling')).toBeVisible();
});

test('a dial drag down across the gap stays at 0%', async ({ page }) => {
  await dragDial(page, 100, -100);
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', '0%');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a drag that starts at the center of the dial does not turn it', async ({ page }) => {
  await getDial(page).hover();
  await page.mouse.down();
  await getDial(page).hover({ position: { x: 160, y: 48 } });
  await getDial(page).hover({ position: { x: 130, y: 52 } });
  await page.mouse.up();

  await dragDial(page, 100, 90);
  await expect(getDial(page)).toHaveAttribute('aria-valuetext', '90%');
});

test('the ring of the smallest dial takes a drag 23 dp from its center line', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await expect.poll(async () => (await getDial(page).boundingBox())?.width).toBeLessThan(220);
  const { x, y, width } = (await getDial(page).boundingBox())!;
  const touchY = y + width / 2 - RING_RADIUS * (width / DIAL_SIZE) + 23;

  await page.mouse.move(x + width / 2, touchY);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 40, touchY, { steps: 10 });
  await page.mouse.up();
  await expect(getDial(page)).not.toHaveAttribute('aria-valuetext', '100%');
});
