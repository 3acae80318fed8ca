/** A second-order filter as defined in Robert Bristow-Johnson's Audio EQ Cookbook. */
export interface FilterParameters {
  type: 'peaking' | 'lowShelf';
  frequencyHz: number;
  q: number;
  gainDb: number;
}

const DEFAULT_SAMPLE_RATE_HZ = 48000;

/** Maps a digital frequency to the analog prototype's axis, as the bilinear transform does. */
function warpFrequency(frequencyHz: number, sampleRateHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / sampleRateHz);
}

/** Returns the filter's squared magnitude as a function of warped frequency. */
function createPowerResponse(
  { type, frequencyHz, q, gainDb }: FilterParameters,
  sampleRateHz: number,
): (warpedFrequency: number) => number {
  const warpedCenter = warpFrequency(frequencyHz, sampleRateHz);
  const amplitude = 10 ** (gainDb / 40);
  const gain = amplitude * amplitude;
  return (warpedFrequency) => {
    const ratio = warpedFrequency / warpedCenter;
    const squaredRatio = ratio * ratio;
    const damping = squaredRatio / (q * q);
    if (type === 'peaking') {
      const detuning = (1 - squaredRatio) * (1 - squaredRatio);
      return (detuning + damping * gain) / (detuning + damping / gain);
    }
    const numerator = (amplitude - squaredRatio) ** 2 + damping * amplitude;
    const denominator = (1 - amplitude * squaredRatio) ** 2 + damping * amplitude;
    return (gain * numerator) / denominator;
  };
}

/**
 * Returns the gain in dB of `filters` in series, as a function of frequency. A filter at or above
 * the Nyquist frequency is bypassed, as it is in the effect chain.
 */
export function createResponse(
  filters: readonly FilterParameters[],
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
): (frequencyHz: number) => number {
  const powerResponses = filters
    .filter((filter) => filter.gainDb !== 0 && filter.frequencyHz < sampleRateHz / 2)
    .map((filter) => createPowerResponse(filter, sampleRateHz));
  return (frequencyHz) => {
    const warpedFrequency = warpFrequency(frequencyHz, sampleRateHz);
    let power = 1;
    for (const computePower of powerResponses) power *= computePower(warpedFrequency);
    return 10 * Math.log10(power);
  };
}

/** Returns the gain of `filters` in series at `frequencyHz`, for a 48 kHz stream. */
export function computeResponseDb(
  filters: readonly FilterParameters[],
  frequencyHz: number,
): number {
  return createResponse(filters)(frequencyHz);
}
