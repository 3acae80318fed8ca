import { getTableColumns } from 'drizzle-orm';

import type { Database } from './database';
import { prepareUpsert } from './prepareUpsert';
import { partyConfig } from './schema/party';
import { SINGLE_ROW_ID } from './singleRow';
import { DEFAULT_PARTY_CONFIG, type PartyConfig } from '../domain/party/party';

export interface PartyRepo {
  loadConfig(): PartyConfig;
  saveConfig(config: PartyConfig): void;
}

export function createPartyRepo(database: Database): PartyRepo {
  const { id, ...configColumns } = getTableColumns(partyConfig);
  const upsertConfig = prepareUpsert(database, partyConfig, id);
  return {
    loadConfig: () =>
      database.select(configColumns).from(partyConfig).get() ?? DEFAULT_PARTY_CONFIG,
    saveConfig: (config) => upsertConfig({ ...config, id: SINGLE_ROW_ID }),
  };
}
