import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../../database/database';
import { migrateDatabase } from '../../database/migrateDatabase';

export async function openDeviceDatabase(): Promise<Database> {
  // By default, expo-sqlite would answer a retry with the cached connection that has just failed.
  const connection = openDatabaseSync('ampdeck.db', { useNewConnection: true });
  try {
    connection.execSync('PRAGMA journal_mode = WAL');
    // The default, FULL, blocks the JS thread on an fsync for each step of a dial or slider. With
    // NORMAL, a crash loses nothing, and a power loss can roll back only the latest commits.
    connection.execSync('PRAGMA synchronous = NORMAL');
    const database = drizzle(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}
