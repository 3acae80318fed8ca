import type { Locator } from '@playwright/test';

import { expect } from './fixtures';

/** Presses a drag handle and moves it by `deltaY` pixels. The mouse button stays down. */
export async function dragRow(handle: Locator, deltaY: number) {
  const { mouse } = handle.page();
  const icon = handle.locator('div');
  const idleColor = await icon.evaluate((element) => getComputedStyle(element).color);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await mouse.down();
  // The icon takes the accent color when the drag has started.
  await expect(icon).not.toHaveCSS('color', idleColor);
  await mouse.move(x + width / 2, y + height / 2 + deltaY, { steps: 20 });
}
