import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLinkedProjects } from './autolinking';
import { compareNames } from './compareNames';
import { PROJECT_DIRECTORY, runTool } from './project';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const PRIVACY_PAGE = 'docs/privacy.md';
const FORBIDDEN_PERMISSIONS = ['INTERNET', 'RECORD_AUDIO'];

function readReleaseManifests(gradleProjectDirectory: string): Promise<Manifest[]> {
  const paths = ['main', 'release']
    .map((sourceSet) => join(gradleProjectDirectory, 'src', sourceSet, 'AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  return Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Prebuilds a copy of the project, because prebuild rewrites android/ and package.json. */
async function generateAppManifests(): Promise<Manifest[]> {
  const directory = mkdtempSync(join(tmpdir(), 'ampdeck-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
    }
    symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
    runTool(['expo', 'prebuild', '--platform=android', '--no-install'], directory);
    return await readReleaseManifests(join(directory, 'android/app'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listPermissions(manifests: Manifest[], operation: 'merge' | 'remove'): string[] {
  return manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (operation === 'remove'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function listDocumentedPermissions(): string[] {
  const page = readFileSync(join(PROJECT_DIRECTORY, PRIVACY_PAGE), 'utf8');
  return page.match(/(?<=^\| `)[A-Z_]+(?=`)/gm) ?? [];
}

export async function checkManifest(): Promise<string[]> {
  const appManifests = await generateAppManifests();
  const libraryManifests = await Promise.all(
    listLinkedProjects().map(({ sourceDir }) => readReleaseManifests(sourceDir)),
  );
  const removedPermissions = listPermissions(appManifests, 'remove');
  const permissions = listPermissions(
    [...appManifests, ...libraryManifests.flat()],
    'merge',
  ).filter((permission) => !removedPermissions.includes(permission));

  const problems = compareNames(
    { source: 'the release manifest', names: permissions },
    { source: PRIVACY_PAGE, names: listDocumentedPermissions() },
  );
  for (const permission of FORBIDDEN_PERMISSIONS) {
    if (permissions.includes(permission)) problems.push(`A release must not have ${permission}.`);
  }
  if (appManifests[0]?.manifest.application?.[0]?.$['android:allowBackup'] !== 'false') {
    problems.push('android:allowBackup must be false.');
  }
  return problems;
}
