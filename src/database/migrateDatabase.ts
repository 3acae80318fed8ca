import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import bundledMigrations from './migrations/migrations';

type Migrations = Parameters<typeof migrate>[1];

/** Applies pending migrations in one transaction, then enables foreign keys. */
export async function migrateDatabase(
  database: Database,
  migrations: Migrations = bundledMigrations,
): Promise<void> {
  // With foreign keys on, dropping a table to rebuild it would cascade to its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // This migrator reads bundled SQL and uses only the session API that all synchronous drivers share.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);
}
