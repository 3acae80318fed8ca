import fc from 'fast-check';

import { createPlaybackRepo } from './playbackRepo';
import { FakeDatabaseFile } from '../../dev/fakes/FakeDatabaseFile';
import { EMPTY_QUEUE } from '../domain/player/queue';

const entriesArbitrary = fc.array(fc.record({ id: fc.maxSafeNat(), trackId: fc.maxSafeNat() }));

test('loadQueue returns the saved entries of an empty, unshuffled or shuffled queue', async () => {
  const repo = createPlaybackRepo(await new FakeDatabaseFile().openDatabase());
  fc.assert(
    fc.property(entriesArbitrary, fc.boolean(), (entries, isShuffled) => {
      const shuffledEntries = isShuffled ? [...entries].reverse() : null;
      const queue = { ...EMPTY_QUEUE, entries, shuffledEntries };
      repo.saveQueue(queue);
      expect(repo.loadQueue()).toEqual(queue);
    }),
    { examples: [[[], true]] },
  );
});
