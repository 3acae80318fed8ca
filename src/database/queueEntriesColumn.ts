import { customType } from 'drizzle-orm/sqlite-core';

import type { QueueEntry } from '../domain/player/queue';

function encodeEntries(entries: readonly QueueEntry[]): Uint8Array {
  const values = new Float64Array(1 + 2 * entries.length);
  // The count also keeps the buffer non-empty: SQLite stores a buffer without an address as NULL.
  values[0] = entries.length;
  entries.forEach(({ id, trackId }, index) => {
    values[2 * index + 1] = id;
    values[2 * index + 2] = trackId;
  });
  return new Uint8Array(values.buffer);
}

function decodeEntries(bytes: Uint8Array): QueueEntry[] {
  // The copy starts at offset 0 of its buffer, which the driver's array may not.
  const values = new Float64Array(new Uint8Array(bytes).buffer);
  return Array.from({ length: Number(values[0]) }, (_, index) => ({
    id: Number(values[2 * index + 1]),
    trackId: Number(values[2 * index + 2]),
  }));
}

/**
 * A blob of 64-bit floats: the entry count, then each entry's `id` and `trackId`. Every queue edit
 * writes the whole queue, and JSON is too slow for that at 50,000 entries.
 */
export const queueEntriesColumn = customType<{
  data: readonly QueueEntry[];
  driverData: Uint8Array;
}>({
  dataType: () => 'blob',
  // Drizzle also passes null to this function when it is the value of a placeholder.
  toDriver: (entries) => entries && encodeEntries(entries),
  fromDriver: decodeEntries,
});
