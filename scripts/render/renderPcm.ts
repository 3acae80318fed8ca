import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import { CommandError } from '../commandError';
import { createChainProgram, type PcmFormat } from '../jvm/chainProgram';
import { getJavaArgs } from '../jvm/java';

/** Streams PCM from `input` to `output` through the phone's effect chain and player volume. */
export async function renderPcm(
  input: Readable,
  output: Writable,
  format: PcmFormat,
  parameters: EffectParameters,
): Promise<void> {
  const args = getJavaArgs(createChainProgram('RenderPcm', format, parameters));
  const java = spawn('java', ['-Xmx64m', ...args], { stdio: ['pipe', 'pipe', 'inherit'] });
  await Promise.all([
    once(java, 'close'),
    pipeline(input, java.stdin),
    pipeline(java.stdout, output),
  ]);
  if (java.exitCode !== 0) {
    throw new CommandError(`The effect chain exited with ${java.exitCode ?? java.signalCode}.`);
  }
}
