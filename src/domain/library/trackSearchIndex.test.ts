import fc from 'fast-check';

import { containsAllWords } from './search';
import { createTrackSearchIndex } from './trackSearchIndex';

test('the filter agrees with containsAllWords, also at a segment boundary', () => {
  const trackArbitrary = fc.record({
    id: fc.integer({ min: 250, max: 260 }),
    searchText: fc.stringMatching(/^[ab ]{0,6}$/),
  });
  const tracksArbitrary = fc.uniqueArray(trackArbitrary, { selector: (track) => track.id });
  const wordsArbitrary = fc.array(fc.stringMatching(/^[ab]{1,2}$/), { maxLength: 3 });
  fc.assert(
    fc.property(tracksArbitrary, wordsArbitrary, (tracks, words) => {
      const trackIds = tracks.map((track) => track.id);
      const index = createTrackSearchIndex((trackId) => tracks.find(({ id }) => id === trackId));
      index.updateTracks(trackIds);
      expect(trackIds.map(index.createFilter(words))).toEqual(
        tracks.map((track) => containsAllWords(track.searchText, words)),
      );
    }),
  );
});
