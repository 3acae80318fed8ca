import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type LinkedProject, listLinkedProjects } from './autolinking';
import { PROJECT_DIRECTORY } from './project';

const PACKAGE_CLASS = 'app.ampdeck.audio.AmpdeckAudioPackage';

function readMedia3Version({ sourceDir }: LinkedProject): string | undefined {
  const buildScript = readFileSync(join(sourceDir, 'build.gradle'), 'utf8');
  return /media3-exoplayer:([\d.]+)/.exec(buildScript)?.[1];
}

function isPatchApplied(fileName: string): boolean {
  const args = ['apply', '--reverse', '--check', join('patches', fileName)];
  return spawnSync('git', args, { cwd: PROJECT_DIRECTORY }).status === 0;
}

export function checkLinking(): string[] {
  const projects = listLinkedProjects();
  const audioModule = projects.find(({ name }) => name === 'ampdeck-audio');
  const player = projects.find(({ name }) => name === 'react-native-track-player');
  if (!audioModule?.packages?.includes(PACKAGE_CLASS))
    return [`${PACKAGE_CLASS} is not autolinked.`];
  if (!player) return ['react-native-track-player is not autolinked.'];

  const problems = readdirSync(join(PROJECT_DIRECTORY, 'patches'))
    .filter((fileName) => !isPatchApplied(fileName))
    .map((fileName) => `patches/${fileName} is not applied; run npm ci.`);
  if (readMedia3Version(audioModule) !== readMedia3Version(player)) {
    problems.push(`ampdeck-audio must use the player's Media3, ${readMedia3Version(player)}.`);
  }
  return problems;
}
