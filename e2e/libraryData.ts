import type { PreviewApp } from './PreviewApp';
import type { FakeServices } from '../dev/fakes/createFakeServices';

/** A `configureServices` script that grows the sample library to 1,284 tracks. */
export const addGeneratedTracks = ({ mediaLibrary }: FakeServices) => {
  const adjectives =
    'Amber Blue Crystal Distant Electric Faded Golden Hollow Midnight Neon Paper Quiet Silver Velvet Winter'.split(
      ' ',
    );
  const nouns = 'Avenue Bloom Echo Fields Garden Harbor Horizon Letters Motel River Signal'.split(
    ' ',
  );
  const createName = (seed: number) =>
    `${adjectives[seed % adjectives.length]} ${nouns[seed % nouns.length]}`;
  const samples = [...mediaLibrary.assets];
  for (let index = 0; mediaLibrary.assets.length < 1284; index++) {
    const albumIndex = Math.floor(index / 13);
    const sample = samples[albumIndex % samples.length];
    const path = `/storage/emulated/0/Music/${albumIndex}/${index}.mp3`;
    mediaLibrary.assets.push({
      ...sample,
      mediaStoreId: `generated-${index}`,
      uri: `content://media/generated/${index}`,
      path,
      title: createName(index),
      album: createName(albumIndex),
      trackNumber: (index % 13) + 1,
      durationMs: 120_000 + ((index * 7919) % 240_000),
      addedAt: sample.addedAt - index * 86_400_000,
    });
    const artwork = mediaLibrary.artworkByPath.get(sample.path);
    if (artwork) mediaLibrary.artworkByPath.set(path, artwork);
  }
};

/** Creates playlists from the sample library. "Road trip" holds every track. */
export async function addSamplePlaylists(app: PreviewApp) {
  await app.runScript(async ({ stores }) => {
    await stores.scan.getState().rescan();
    const { searchTracks } = stores.library.getState();
    const { createPlaylist } = stores.playlists.getState();
    createPlaylist('Road trip', searchTracks(''));
    createPlaylist('Gym', ['redline', 'northbound', 'wildfire', 'undertow'].flatMap(searchTracks));
    createPlaylist('Late night', searchTracks('tide'));
    createPlaylist('Sunday morning', searchTracks('greenhouse'));
    createPlaylist('To sort');
  });
}
