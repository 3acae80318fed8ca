import { PassThrough, Readable } from 'node:stream';
import { arrayBuffer } from 'node:stream/consumers';

import { renderPcm } from './renderPcm';
import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import type { PcmFormat } from '../jvm/chainProgram';

/** Renders interleaved samples in memory, for tests and benchmarks. */
export async function renderSamples(
  samples: Int16Array,
  format: PcmFormat,
  parameters: EffectParameters,
): Promise<Int16Array> {
  const output = new PassThrough();
  const [outputBytes] = await Promise.all([
    arrayBuffer(output),
    renderPcm(Readable.from(Buffer.copyBytesFrom(samples)), output, format, parameters),
  ]);
  return new Int16Array(outputBytes);
}
