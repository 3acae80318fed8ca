import { renderSamples } from './renderSamples';
import { convertGainToDb } from '../../src/domain/math';
import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import { BAND_FREQUENCIES_HZ } from '../../src/domain/sound/equalizer';
import { BUILT_IN_PRESETS } from '../../src/domain/sound/presets';

/** -30 dBFS, so that no tone reaches the limiter. */
const TONE_AMPLITUDE = 1024;

/** The slider positions for which band accuracy is specified. */
export const BAND_ACCURACY_CASES = [
  ...BUILT_IN_PRESETS.map(({ id, gainsDb }) => ({ name: id, gainsDb })),
  { name: 'all +15', gainsDb: [15, 15, 15, 15, 15] },
  { name: 'alternating +15, -15', gainsDb: [15, -15, 15, -15, 15] },
  { name: 'alternating -15, +15', gainsDb: [-15, 15, -15, 15, -15] },
];

/** Renders one second of a sine at each frequency, and returns its gain over the second half. */
export async function measureToneGainsDb(
  parameters: EffectParameters,
  sampleRateHz: number,
  frequenciesHz: readonly number[],
): Promise<number[]> {
  const input = Int16Array.from(
    frequenciesHz.flatMap((frequencyHz) =>
      Array.from({ length: sampleRateHz }, (_, frame) =>
        Math.round(TONE_AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRateHz)),
      ),
    ),
  );
  const output = await renderSamples(input, { sampleRateHz, channelCount: 1 }, parameters);
  const computeNorm = (samples: Int16Array, index: number): number =>
    Math.sqrt(
      samples
        .subarray((index + 0.5) * sampleRateHz, (index + 1) * sampleRateHz)
        .reduce((energy, sample) => energy + sample * sample, 0),
    );
  return frequenciesHz.map((_, index) =>
    convertGainToDb(computeNorm(output, index) / computeNorm(input, index)),
  );
}

/** Returns the largest difference between a band's rendered gain and its slider. */
export async function measureBandErrorDb(
  parameters: EffectParameters,
  sampleRateHz: number,
  sliderGainsDb: readonly number[],
): Promise<number> {
  const gainsDb = await measureToneGainsDb(parameters, sampleRateHz, BAND_FREQUENCIES_HZ);
  return Math.max(
    ...gainsDb.map((gainDb, index) => Math.abs(gainDb - (sliderGainsDb[index] ?? 0))),
  );
}
