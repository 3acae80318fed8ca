import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';

import { assertJavaInstalled, runJava } from './java';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, 'build/kotlin');
const COMPILER_DIRECTORY = dirname(require.resolve('kotlin-compiler/package.json'));
const STANDARD_LIBRARY_PATH = join(COMPILER_DIRECTORY, 'lib/kotlin-stdlib.jar');
const DSP_DIRECTORY = 'modules/ampdeck-audio/android/src/main/java/app/ampdeck/audio/dsp';

/** Returns the absolute paths of the Kotlin files under a directory of the project. */
export function listKotlinFiles(sourceDirectory: string): string[] {
  const directory = resolve(PROJECT_DIRECTORY, sourceDirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.kt'))
    .sort()
    .map((path) => join(directory, path));
}

/** The class path names the other cached jars, so a change in a dependency changes the hash too. */
function hashInputs(sourcePaths: string[], classPath: string[]): string {
  const hash = createHash('sha256').update(classPath.join(delimiter));
  for (const path of [join(COMPILER_DIRECTORY, 'build.txt'), ...sourcePaths]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

function runCompiler(sourcePaths: string[], classPath: string[], jarPath: string): void {
  runJava({
    // The compiler exits before the optimizing JIT pays off.
    jvmOptions: ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'],
    classPath: [join(COMPILER_DIRECTORY, 'lib/kotlin-compiler.jar')],
    mainClass: 'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler',
    args: [
      '-no-stdlib',
      ...['-classpath', classPath.join(delimiter)],
      // Gives tests access to internal declarations, as Gradle does.
      `-Xfriend-paths=${classPath.join(',')}`,
      ...['-d', jarPath],
      ...sourcePaths,
    ],
  });
}

/** Compiles `sourceDirectory` unless it is cached, and returns `classPath` with the result added. */
export function compileKotlin(sourceDirectory: string, classPath: string[]): string[] {
  const sourcePaths = listKotlinFiles(sourceDirectory);
  const jarPath = join(CACHE_DIRECTORY, `${hashInputs(sourcePaths, classPath)}.jar`);
  if (!existsSync(jarPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // The rename is atomic, so an overlapping run never sees a partial jar.
    const temporaryPath = join(mkdtempSync(join(CACHE_DIRECTORY, 'partial-')), 'classes.jar');
    try {
      runCompiler(sourcePaths, classPath, temporaryPath);
      renameSync(temporaryPath, jarPath);
    } finally {
      rmSync(dirname(temporaryPath), { recursive: true });
    }
  }
  return [...classPath, jarPath];
}

/** Compiles the native module's dsp package and returns the class path that runs it. */
export function compileDsp(): string[] {
  assertJavaInstalled();
  return compileKotlin(DSP_DIRECTORY, [STANDARD_LIBRARY_PATH]);
}
