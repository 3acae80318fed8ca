import { compileDsp, compileKotlin } from './compileKotlin';
import type { JavaProgram } from './java';
import type { EffectParameters } from '../../src/domain/sound/effectParameters';

/** Describes interleaved, little-endian, 16-bit PCM. */
export interface PcmFormat {
  sampleRateHz: number;
  channelCount: number;
}

/** Compiles a JVM entry point of the effect chain. ChainArguments.kt parses its arguments. */
export function createChainProgram(
  name: 'RenderPcm' | 'MeasureThroughput',
  { sampleRateHz, channelCount }: PcmFormat,
  { gain, preampDb, virtualizer, bass, bands }: EffectParameters,
): JavaProgram {
  const filters = [bass, ...bands].map(({ type, frequencyHz, q, gainDb }) =>
    [type, frequencyHz, q, gainDb].join(','),
  );
  return {
    classPath: compileKotlin('modules/ampdeck-audio/jvm', compileDsp()),
    mainClass: `app.ampdeck.audio.jvm.${name}Kt`,
    args: [sampleRateHz, channelCount, gain, preampDb, virtualizer, ...filters].map(String),
    // The JVM logs its warnings to standard output by default, where they would corrupt the result.
    jvmOptions: ['-Xlog:disable', '-Xlog:all=warning:stderr'],
  };
}
