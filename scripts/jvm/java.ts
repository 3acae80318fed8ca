import { spawnSync } from 'node:child_process';
import { delimiter } from 'node:path';

import { CommandError } from '../commandError';

export interface JavaProgram {
  classPath: string[];
  mainClass: string;
  args: string[];
  jvmOptions?: string[];
}

export function assertJavaInstalled(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('java was not found on PATH. Install JDK 17 or later.');
  }
}

export function getJavaArgs({
  classPath,
  mainClass,
  args,
  jvmOptions = [],
}: JavaProgram): string[] {
  return [...jvmOptions, '-cp', classPath.join(delimiter), mainClass, ...args];
}

/** Runs `program` to completion on this process's standard streams. */
export function runJava(program: JavaProgram): void {
  const { status, signal } = spawnSync('java', getJavaArgs(program), { stdio: 'inherit' });
  if (status !== 0) throw new CommandError(`${program.mainClass} exited with ${status ?? signal}.`);
}
