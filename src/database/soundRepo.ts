import { eq, sql } from 'drizzle-orm';

import type { Database } from './database';
import { prepareUpsert } from './prepareUpsert';
import { bluetoothSpeakers, eqPresets, outputProfiles } from './schema/sound';
import type { UserPreset } from '../domain/sound/presets';
import type { OutputProfile } from '../domain/sound/profile';

export interface SoundRepo {
  /** Returns the presets in creation order. */
  loadUserPresets(): UserPreset[];
  saveUserPreset(preset: UserPreset): void;
  deleteUserPreset(presetId: string): void;
  loadProfiles(): OutputProfile[];
  saveProfile(profile: OutputProfile): void;
  loadBluetoothSpeakerNames(): string[];
  setBluetoothSpeaker(name: string, isSpeaker: boolean): void;
}

export function createSoundRepo(database: Database): SoundRepo {
  return {
    loadUserPresets() {
      const query = database
        .select()
        .from(eqPresets)
        .orderBy(sql`rowid`);
      return query.all().map((row) => ({ ...row, builtIn: false }));
    },
    saveUserPreset: prepareUpsert(database, eqPresets, eqPresets.id),
    deleteUserPreset(presetId) {
      database.delete(eqPresets).where(eq(eqPresets.id, presetId)).run();
    },
    loadProfiles: () => database.select().from(outputProfiles).all(),
    saveProfile: prepareUpsert(database, outputProfiles, outputProfiles.route),
    loadBluetoothSpeakerNames() {
      const rows = database.select().from(bluetoothSpeakers).all();
      return rows.map((row) => row.name);
    },
    setBluetoothSpeaker(name, isSpeaker) {
      if (isSpeaker)
        database.insert(bluetoothSpeakers).values({ name }).onConflictDoNothing().run();
      else database.delete(bluetoothSpeakers).where(eq(bluetoothSpeakers.name, name)).run();
    },
  };
}
