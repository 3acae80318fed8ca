import { spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';

import { CommandError } from '../commandError';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'modules/ampdeck-audio');

/** Runs an installed package's executable, offline, and returns its standard output. */
export function runTool(args: string[], directory = PROJECT_DIRECTORY): string {
  const { status, stdout, stderr } = spawnSync('npx', ['--no', '--', ...args], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) throw new CommandError(`${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
