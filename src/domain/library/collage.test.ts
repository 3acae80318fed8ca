import { selectCollageTracks } from './collage';
import { createTracks } from '../../../test/helpers/createTracks';

test.each([
  { albums: [], expectedIds: [] },
  { albums: ['A', 'A'], expectedIds: [1] },
  { albums: ['A', 'A', 'B'], expectedIds: [1, 3, 3, 1] },
  { albums: ['A', 'B', 'C'], expectedIds: [1, 2, 3, 1] },
  { albums: ['A', 'B', 'C', 'D', 'E'], expectedIds: [1, 2, 3, 4] },
  { albums: [null, null], expectedIds: [1, 2, 2, 1] },
])('albums $albums give the tiles $expectedIds', ({ albums, expectedIds }) => {
  const tracks = createTracks(albums.map((album) => ({ album })));
  expect(selectCollageTracks(tracks)).toEqual(expectedIds);
});
