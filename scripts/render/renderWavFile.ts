import {
  closeSync,
  createReadStream,
  createWriteStream,
  mkdtempSync,
  openSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';

import { renderPcm } from './renderPcm';
import { createWavHeader, readWavLayout, type WavLayout } from './wav';
import type { EffectParameters } from '../../src/domain/sound/effectParameters';
import { CommandError } from '../commandError';

function validatePaths(inputPath: string, outputPath: string): void {
  const [input, output, outputDirectory] = [inputPath, outputPath, dirname(outputPath)].map(
    (path) => statSync(path, { bigint: true, throwIfNoEntry: false }),
  );
  if (!input) throw new CommandError(`The input "${inputPath}" does not exist.`);
  if (!input.isFile()) throw new CommandError(`The input "${inputPath}" is not a regular file.`);
  if (!outputDirectory) throw new CommandError(`The directory of "${outputPath}" does not exist.`);
  if (!output) return;
  if (!output.isFile()) throw new CommandError(`The output "${outputPath}" is not a regular file.`);
  if (input.dev === output.dev && input.ino === output.ino) {
    throw new CommandError('The input and the output must be different files.');
  }
}

function readFileLayout(path: string): WavLayout {
  const descriptor = openSync(path, 'r');
  try {
    return readWavLayout({
      size: statSync(path).size,
      readBytes(offset, length) {
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      },
    });
  } finally {
    closeSync(descriptor);
  }
}

function createSampleStream(path: string, { dataOffset, dataSize }: WavLayout): Readable {
  if (dataSize === 0) return Readable.from([]);
  return createReadStream(path, { start: dataOffset, end: dataOffset + dataSize - 1 });
}

/** Renders a WAV file. `outputPath` is created or replaced only when the result is complete. */
export async function renderWavFile(
  inputPath: string,
  outputPath: string,
  parameters: EffectParameters,
  signal: AbortSignal,
): Promise<void> {
  validatePaths(inputPath, outputPath);
  const layout = readFileLayout(inputPath);
  const temporaryDirectory = mkdtempSync(join(dirname(outputPath), '.render-'));
  try {
    const partialPath = join(temporaryDirectory, 'partial.wav');
    writeFileSync(partialPath, createWavHeader(layout));
    const input = addAbortSignal(signal, createSampleStream(inputPath, layout));
    const output = createWriteStream(partialPath, { fd: openSync(partialPath, 'a') });
    await renderPcm(input, output, layout.format, parameters);
    renameSync(partialPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
