// Runs a WAV file through the phone's effect chain. See docs/sound.md.
import { resolve } from 'node:path';

import { runCommand } from './commandError';
import { parseRenderArgs } from './render/parseRenderArgs';
import { renderWavFile } from './render/renderWavFile';
import { computeEffectParameters } from '../src/domain/sound/effectParameters';

runCommand(async () => {
  const { inputPath, outputPath, settings } = parseRenderArgs(process.argv.slice(2));
  // npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? '.';
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
  await renderWavFile(
    resolve(workingDirectory, inputPath),
    resolve(workingDirectory, outputPath),
    computeEffectParameters(settings),
    interruption.signal,
  );
});
