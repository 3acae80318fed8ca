import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Prepares a statement that inserts a complete row, or updates the row with the same `primaryKey`.
 * Frequent writes reuse one statement because Drizzle's Expo driver never finalizes statements.
 */
export function prepareUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): (row: Table['$inferSelect']) => void {
  const columns = Object.entries(getTableColumns(table));
  const placeholders = columns.map(([key]) => [key, sql.placeholder(key)]);
  const updates = columns.map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]);
  const statement = database
    .insert(table)
    .values(Object.fromEntries(placeholders))
    .onConflictDoUpdate({ target: primaryKey, set: Object.fromEntries(updates) })
    .prepare();
  return (row) => {
    statement.run(row);
  };
}
