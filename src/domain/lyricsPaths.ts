import { getFileUri } from './library/path';
import type { Track } from './track';

/** Returns the path of the attached copy, relative to the document directory. */
export function getAttachedLrcPath({ id, lrcPath }: Track): string {
  return lrcPath ?? `lyrics/${id}.lrc`;
}

/** Returns the file:// URI of the .lrc file with the same directory and name as `audioPath`. */
export function getSidecarLrcUri(audioPath: string): string {
  return getFileUri(`${audioPath.replace(/\.[^./]*$/, '')}.lrc`);
}
