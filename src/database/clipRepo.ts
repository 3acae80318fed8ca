import { desc, eq } from 'drizzle-orm';

import type { Database } from './database';
import { ringtoneClips } from './schema/ringtone';
import type { RingtoneClip } from '../domain/ringtone/clip';

export interface ClipRepo {
  /** Returns the newest clip first. */
  loadClips(): RingtoneClip[];
  insertClip(clip: RingtoneClip): void;
  deleteClip(clipId: string): void;
}

export function createClipRepo(database: Database): ClipRepo {
  return {
    loadClips: () =>
      database.select().from(ringtoneClips).orderBy(desc(ringtoneClips.createdAt)).all(),
    insertClip(clip) {
      database.insert(ringtoneClips).values(clip).run();
    },
    deleteClip(clipId) {
      database.delete(ringtoneClips).where(eq(ringtoneClips.id, clipId)).run();
    },
  };
}
