import { getTableColumns } from 'drizzle-orm';

import type { Database } from './database';
import { prepareUpsert } from './prepareUpsert';
import { settings } from './schema/settings';
import { SINGLE_ROW_ID } from './singleRow';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export interface SettingsRepo {
  loadSettings(): Settings;
  saveSettings(values: Settings): void;
}

export function createSettingsRepo(database: Database): SettingsRepo {
  const { id, ...valueColumns } = getTableColumns(settings);
  const upsertSettings = prepareUpsert(database, settings, id);
  return {
    loadSettings: () => database.select(valueColumns).from(settings).get() ?? DEFAULT_SETTINGS,
    saveSettings: (values) => upsertSettings({ ...values, id: SINGLE_ROW_ID }),
  };
}
