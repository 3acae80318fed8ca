import { createAsset } from './createAsset';
import { createTrack } from '../../src/domain/library/createTrack';
import { type MediaAsset, parseAsset } from '../../src/domain/library/mediaAsset';
import type { Track } from '../../src/domain/track';

/** Returns one track for each set of asset fields, with ids from 1, without a database. */
export function createTracks(assetFields: Partial<MediaAsset>[]): Track[] {
  return assetFields
    .flatMap((fields) => parseAsset(createAsset(fields)) ?? [])
    .map((file, index) => createTrack(file, { id: index + 1 }));
}
