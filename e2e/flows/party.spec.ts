import { expect, test } from '../fixtures';

test('the strobe needs both confirmations and stops on leaving', async ({ app, page }) => {
  const strobeSwitch = page.getByRole('switch', { name: /^Strobe/ });
  const rateSlider = page.getByRole('slider', { name: 'Rate' });
  const flash = page.getByTestId('strobe-flash');
  const getFlashRateHz = () => app.runScript(({ stores }) => stores.party.getState().strobe.rateHz);
  await app.launchApp();
  await app.openTab('Player');
  await app.getButton('Party mode').click();

  await strobeSwitch.click();
  await expect(page.getByText('Photosensitivity warning')).toBeVisible();
  await expect(flash).toHaveCount(0);
  await app.getButton('Start strobe').click();
  await expect(flash).toHaveCount(1);
  await expect(page.getByText('Photosensitivity warning')).toHaveCount(0);

  await app.dragBy(rateSlider, 178, 0);
  await expect(app.getButton('Use 10 Hz')).toBeVisible();
  expect(await getFlashRateHz()).toBeLessThanOrEqual(3);
  await app.getButton('Use 10 Hz').click();
  await expect.poll(getFlashRateHz).toBe(10);

  await app.getButton('Close').click();
  await expect(flash).toHaveCount(0);

  await app.restartApp();
  await app.openTab('Player');
  await app.getButton('Party mode').click();
  await expect(rateSlider).toHaveAttribute('aria-valuetext', '10 Hz');
  await expect(strobeSwitch).not.toBeChecked();
});
