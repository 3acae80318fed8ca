import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Drizzle over any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
