import { computeResponseDb } from '../../src/domain/sound/filter';
import { createTestApp } from '../helpers/createTestApp';
import { dragSlider, renderApp } from '../helpers/renderApp';
import { getSliderText } from '../helpers/soundControls';

jest.useFakeTimers();

test('a band dragged past the top of its slider stops at +15 dB', async () => {
  const app = await createTestApp();
  await renderApp(app, 'Equalizer');

  await dragSlider('230 Hz', 2);

  expect(getSliderText('230 Hz')).toBe('+15.0 dB');
  expect(computeResponseDb(app.services.audioEngine.effects.bands, 230)).toBeCloseTo(15);
});
