import { getBaseName, getDirectory, parseDiscNumber } from './path';
import { AUDIO_FORMATS, type AudioFile } from '../track';

/** An audio row of Android's media store. A tag that the file lacks is null. */
export interface MediaAsset extends Omit<AudioFile, 'title' | 'discNumber' | 'format'> {
  title: string | null;
  discNumber: number | null;
  /** True for a ringtone, an alarm or a notification sound. */
  isSystemSound: boolean;
}

const CONTROL_CHARACTERS = /[\u0000-\u001f]+/g;

function cleanTag(tag: string | null): string | null {
  return tag?.replace(CONTROL_CHARACTERS, ' ').trim() || null;
}

/** Fills in missing tags from the path. Returns null when the file's format is not supported. */
export function parseAsset(asset: MediaAsset): AudioFile | null {
  const fileName = getBaseName(asset.path);
  const dotIndex = fileName.lastIndexOf('.');
  const extension = fileName.slice(dotIndex + 1).toLowerCase();
  const format = AUDIO_FORMATS.find((candidate) => candidate === extension);
  if (dotIndex === -1 || !format) return null;
  return {
    mediaStoreId: asset.mediaStoreId,
    uri: asset.uri,
    path: asset.path,
    title: cleanTag(asset.title) ?? cleanTag(fileName.slice(0, dotIndex)) ?? fileName,
    artist: cleanTag(asset.artist),
    album: cleanTag(asset.album),
    albumArtist: cleanTag(asset.albumArtist),
    discNumber: asset.discNumber ?? parseDiscNumber(getDirectory(asset.path)) ?? 1,
    trackNumber: asset.trackNumber,
    durationMs: asset.durationMs,
    format,
    addedAt: asset.addedAt,
    modifiedAt: asset.modifiedAt,
  };
}
