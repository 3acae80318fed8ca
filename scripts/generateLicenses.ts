// Writes the license of each runtime dependency, direct or transitive, for the Licenses screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/screens/about/licenses.generated.json';

// Expo and React Native list these build tools as dependencies; none of them ships in the app.
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime)|@expo\/(?!vector-icons)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-|metro|hermes-|expo-dev-|expo-modules-autolinking|react-devtools|pretty-format|yargs|commander|xml2js)/;

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const notices = new Map<string, { name: string; license: string; text: string }>();

function readLicenseText(directory: string): string {
  const fileNames = readdirSync(directory).filter((fileName) =>
    /^(licen[cs]e|notice)/i.test(fileName),
  );
  const texts = fileNames.map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  // Removing the hard line breaks lets each paragraph wrap at the screen's width.
  const paragraphs = texts
    .join('\n\n')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function collectNotices(name: string, parentDirectory: string): void {
  if (notices.has(name) || BUILD_TOOL_PATTERN.test(name)) return;
  const nestedDirectory = join(parentDirectory, 'node_modules', name);
  const directory = existsSync(nestedDirectory) ? nestedDirectory : join('node_modules', name);
  const manifest: PackageManifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  notices.set(name, { name, license: manifest.license ?? '', text: readLicenseText(directory) });
  Object.keys(manifest.dependencies ?? {}).forEach((child) => collectNotices(child, directory));
}

Object.keys(dependencies).forEach((name) => collectNotices(name, '.'));
const sortedNotices = [...notices.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(OUTPUT_PATH, JSON.stringify(sortedNotices));
