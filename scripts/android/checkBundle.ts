import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { compareNames } from './compareNames';
import { PROJECT_DIRECTORY, runTool } from './project';

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } };
}

type AssetMap = Record<string, { name: string; type: string }>;

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/android-bundle');
const EXPECTED_FONTS = ['Ionicons', 'Roboto_400Regular', 'Roboto_500Medium', 'Roboto_700Bold'];
// Source map paths start at the project root.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/(react-native-web|sql\.js)\//;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function readOutput<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function formatTotalSize(paths: string[]): string {
  const sizes = paths.map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size);
  return `${Math.round(sizes.reduce((total, size) => total + size, 0) / 1000)} kB`;
}

export function checkBundle(): string[] {
  runTool([
    ...['expo', 'export', '--platform=android', '--source-maps', '--dump-assetmap'],
    ...['--output-dir', OUTPUT_DIRECTORY],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  const { bundle, assets } = readOutput<ExportMetadata>('metadata.json').fileMetadata.android;
  const assetPaths = [...new Set(assets.map(({ path }) => path))];
  console.log(
    `${HAS_HERMES_COMPILER ? 'Hermes' : 'JavaScript'} bundle: ${formatTotalSize([bundle])}`,
  );
  console.log(`${assetPaths.length} assets: ${formatTotalSize(assetPaths)}`);

  const { sources } = readOutput<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) return [`The source map does not list ${ENTRY_SOURCE}.`];
  const fonts = Object.values(readOutput<AssetMap>('assetmap.json'))
    .filter(({ type }) => type === 'ttf' || type === 'otf')
    .map(({ name }) => name);
  return [
    ...sources
      .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
      .map((source) => `${source} must not be in the bundle.`),
    ...compareNames(
      { source: 'the bundled fonts', names: fonts },
      { source: 'EXPECTED_FONTS', names: EXPECTED_FONTS },
    ),
  ];
}
