import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { inspectWorklets } from './inspectWorklets';
import { PROJECT_DIRECTORY } from './project';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'src');
const SOURCE_PATH_PATTERN = /(?<!\.test)\.tsx?$/;
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;
/** The library worklets in use, and useFrameLoop's parameter, which is checked at each call. */
const EXTERNAL_WORKLET_NAMES = [
  'interpolate',
  'interpolateColor',
  'scheduleOnRN',
  'withSpring',
  'withTiming',
  'onFrame',
];

/** Finds worklets that would throw on the UI thread. Chromium and Jest run them on the JS thread. */
export function checkWorklets(): string[] {
  const reports = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => SOURCE_PATH_PATTERN.test(path))
    .map((path) => ({ path, source: readFileSync(join(SOURCE_DIRECTORY, path), 'utf8') }))
    .filter(({ source }) => WORKLET_SOURCE_PATTERN.test(source))
    .map(({ path, source }) => ({
      path,
      ...inspectWorklets(source, join(SOURCE_DIRECTORY, path)),
    }));
  const workletNames = reports.flatMap((report) => report.workletNames);

  return reports.flatMap(({ path, calledNames, uninitializedNames }) => [
    ...calledNames
      .filter((name) => !workletNames.includes(name) && !EXTERNAL_WORKLET_NAMES.includes(name))
      .map((name) => `src/${path}: the UI thread calls ${name}, which is not a known worklet.`),
    ...uninitializedNames.map(
      (name) => `src/${path}: a worklet reads ${name} before it is initialized.`,
    ),
  ]);
}
