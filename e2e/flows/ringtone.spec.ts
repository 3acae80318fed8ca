import { expect, test } from '../fixtures';

// The zoomed waveform shows 60 s in 308 px at the default viewport.
const PIXELS_PER_SECOND = 308 / 60;

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.openTab('Library');
  await app.getButton('More options for Copper Sky').click();
  await app.getButton('Trim ringtone').click();
});

test('a range dragged past the limit and back becomes the ringtone', async ({ app, page }) => {
  await app.dragBy(page.getByRole('slider', { name: 'Clip end' }), 20 * PIXELS_PER_SECOND, 0);
  await expect(page.getByText('Clip must be 1–40 s')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();

  await app.dragBy(page.getByRole('slider', { name: 'Clip start' }), 25 * PIXELS_PER_SECOND, 0);
  await app.dragBy(page.getByRole('slider', { name: 'Clip position' }), 140, 0);
  await app.getButton('Save').click();
  await expect(page.getByText(/^2\d\.\d s · 2:\d\d to 2:\d\d$/)).toBeVisible();

  await app.getButton('Set as ringtone').click();
  await app.getButton('Open settings').click();
  await expect(page.getByText('“Copper Sky” is now your ringtone')).toBeVisible();
});

test('handles that touch each other can both be dragged', async ({ app, page }) => {
  const startHandle = page.getByRole('slider', { name: 'Clip start' });
  const endHandle = page.getByRole('slider', { name: 'Clip end' });
  await app.dragBy(startHandle, 40 * PIXELS_PER_SECOND, 0);
  await expect(startHandle).toHaveAttribute('aria-valuetext', '0:29.9');

  await app.dragBy(startHandle, -3 * PIXELS_PER_SECOND, 0);
  await app.dragBy(endHandle, 3 * PIXELS_PER_SECOND, 0);
  await expect(startHandle).toHaveAttribute('aria-valuetext', /^0:2[678]/);
  await expect(endHandle).toHaveAttribute('aria-valuetext', /^0:3[123]/);
});

test('dragging between the handles moves the whole range', async ({ app, page }) => {
  await app.dragBy(page.getByTestId('selection'), 15 * PIXELS_PER_SECOND, 0);
  const overview = page.getByRole('slider', { name: 'Clip position' });
  await expect(overview).toHaveAttribute('aria-valuetext', /^0:1(\d) to 0:4\1$/);
});

test('a held stepper keeps moving its edge', async ({ app, page }) => {
  await app.getButton('End later').hover();
  await page.mouse.down();
  const endHandle = page.getByRole('slider', { name: 'Clip end' });
  await expect(endHandle).not.toHaveAttribute('aria-valuetext', /^0:30/);
});
