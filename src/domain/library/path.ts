// Matches the end of "Album/CD1", "Album (Disc 2)" and "Album/Disk 3 - Live".
const DISC_SUFFIX = /[/\s([_-]+(?:cd|dis[ck]|disco|disque)[\s._-]*(\d{1,2})(?!\d)[^/]*$/i;

/** Returns the last segment of `path`. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the disc number in the last segment of `directory`, or null when it has none. */
export function parseDiscNumber(directory: string): number | null {
  const match = DISC_SUFFIX.exec(directory);
  return match && Number(match[1]);
}

/** Returns the same value for each disc directory of one album. */
export function removeDiscSuffix(directory: string): string {
  return directory.replace(DISC_SUFFIX, '');
}

export function isOnVolume(path: string, volumePaths: readonly string[]): boolean {
  return volumePaths.some((volumePath) => path.startsWith(`${volumePath}/`));
}
