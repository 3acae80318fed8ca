import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { prepareLazily } from './prepareLazily';

/** Returns the ON CONFLICT clause that overwrites every column of `table` but `primaryKey`. */
export function createOverwriteClause<Table extends SQLiteTable>(
  table: Table,
  primaryKey: SQLiteColumn,
): { target: SQLiteColumn; set: SQLiteUpdateSetSource<Table> } {
  const updates = Object.entries(getTableColumns(table))
    .filter(([, column]) => column !== primaryKey)
    .map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]);
  return { target: primaryKey, set: Object.fromEntries(updates) };
}

/** Prepares a statement that inserts a complete row, or updates the row with the same `primaryKey`. */
export function prepareUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): (row: Table['$inferSelect']) => void {
  return prepareLazily(() => {
    const placeholders = Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql.placeholder(key),
    ]);
    return database
      .insert(table)
      .values(Object.fromEntries(placeholders))
      .onConflictDoUpdate(createOverwriteClause(table, primaryKey))
      .prepare();
  });
}
