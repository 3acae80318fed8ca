import { planDeletion, transferUserFields } from './copiedFiles';
import { createTracks } from '../../../test/helpers/createTracks';

const ORIGINAL = { path: '/A/01.mp3', title: 'Intro' };
const COPY = { ...ORIGINAL, path: '/B/01.mp3' };

/** Plans the deletion of track 1, which is ORIGINAL, beside track 2. */
function planBeside(assetFields, trackFields = {}) {
  const [original, other] = createTracks([ORIGINAL, assetFields]);
  return planDeletion([original], [original, { ...other, ...trackFields }]);
}

test('a file with the same name, duration and tags is a copy', () => {
  expect(planBeside(COPY)).toEqual({ deletedIds: new Set([1]), copyIds: new Map([[1, 2]]) });
});

test.each([{ path: '/B/02.mp3' }, { durationMs: 9 }, { title: 'Other' }, { album: 'Other' }])(
  'a file with %j is not a copy',
  (fields) => {
    expect(planBeside({ ...COPY, ...fields })).toEqual({
      deletedIds: new Set([1]),
      copyIds: new Map(),
    });
  },
);

test('a copy that is missing too is not a copy', () => {
  const tracks = createTracks([ORIGINAL, COPY]);
  expect(planDeletion(tracks, tracks)).toEqual({ deletedIds: new Set([1, 2]), copyIds: new Map() });
});

test('a copy on an unmounted volume is a copy', () => {
  expect(planBeside(COPY, { isAvailable: false }).copyIds).toEqual(new Map([[1, 2]]));
});

test('a file with the same name and an unknown duration postpones the deletion', () => {
  expect(planBeside({ ...COPY, durationMs: 0 })).toEqual({
    deletedIds: new Set(),
    copyIds: new Map(),
  });
});

test('a copy retains its own lyrics', () => {
  const [original, copy] = createTracks([ORIGINAL, COPY]);
  const tracks = transferUserFields(
    { ...original, isFavorite: true, lrcPath: '1.lrc' },
    { ...copy, lrcPath: '2.lrc' },
  );
  expect(tracks).toMatchObject([{ id: 2, isFavorite: true, lrcPath: '2.lrc' }]);
});
