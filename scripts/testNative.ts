// Runs every test that needs a JVM, or only the named JUnit classes:
// npm run test:native [-- TEST_NAME...]
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { basename, delimiter, relative, resolve, sep } from 'node:path';

import { CommandError, runCommand } from './commandError';
import { compileDsp, compileKotlin, listKotlinFiles } from './jvm/compileKotlin';
import { runJava } from './jvm/java';

const TEST_ROOT = resolve(__dirname, '../modules/ampdeck-audio/android/src/test/java');
const TEST_DIRECTORY = resolve(TEST_ROOT, 'app/ampdeck/audio/dsp');
const RENDER_TEST_DIRECTORY = resolve(__dirname, '../modules/ampdeck-audio/jvm');
const DEBIAN_JUNIT_PATHS = ['/usr/share/java/junit4.jar', '/usr/share/java/hamcrest.jar'];

function findJunitClassPath(): string[] {
  const classPath: string[] = process.env.JUNIT_CLASSPATH?.split(delimiter) ?? DEBIAN_JUNIT_PATHS;
  const missingPath = classPath.find((path) => !existsSync(path));
  if (missingPath !== undefined) {
    throw new CommandError(
      `JUnit 4 was not found at "${missingPath}". Install Debian's junit4 package, or set JUNIT_CLASSPATH to the JUnit and Hamcrest jars.`,
    );
  }
  return classPath;
}

function getTestName(path: string): string {
  return basename(path, '.kt');
}

function selectTestPaths(paths: string[], requestedNames: string[]): string[] {
  const names = paths.map(getTestName);
  const unknownName = requestedNames.find((name) => !names.includes(name));
  if (unknownName !== undefined) {
    throw new CommandError(`Unknown test "${unknownName}"; expected one of: ${names.join(', ')}.`);
  }
  if (requestedNames.length === 0) return paths;
  return paths.filter((path) => requestedNames.includes(getTestName(path)));
}

function runJunitTests(paths: string[]): void {
  runJava({
    classPath: compileKotlin(TEST_DIRECTORY, [...findJunitClassPath(), ...compileDsp()]),
    mainClass: 'org.junit.runner.JUnitCore',
    args: paths.map((path) => relative(TEST_ROOT, path).replace(/\.kt$/, '').replaceAll(sep, '.')),
  });
}

function runRenderTests(): void {
  const paths = readdirSync(RENDER_TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => resolve(RENDER_TEST_DIRECTORY, fileName));
  const args = ['--import=tsx', '--test', '--test-reporter=spec', '--test-concurrency=1', ...paths];
  const { status } = spawnSync(process.execPath, args, { stdio: 'inherit' });
  if (status !== 0) throw new CommandError('The render tests failed.');
}

runCommand(() => {
  const requestedNames = process.argv.slice(2);
  const paths = listKotlinFiles(TEST_DIRECTORY).filter((path) => path.endsWith('Test.kt'));
  runJunitTests(selectTestPaths(paths, requestedNames));
  if (requestedNames.length === 0) runRenderTests();
});
