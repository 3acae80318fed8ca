// These statements pass rows as JSON. Drizzle and expo-sqlite otherwise convert each value on its
// own, which dominates the time for thousands of rows, and each row count needs its own statement.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Prepares one atomic statement that inserts rows, or updates those with the same `primaryKey`. */
export function prepareBulkUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): (rows: readonly Table['$inferSelect'][]) => void {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map((_column, index) => sql.raw(`value ->> '$[${index}]'`));
  const updates = columns
    .filter(([, column]) => column !== primaryKey)
    .map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  const source = sql`json_each(${sql.placeholder('json')}) where true`;
  const statement = database
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} from ${source}`)
    .onConflictDoUpdate({ target: primaryKey, set: Object.fromEntries(updates) })
    .prepare();
  const getValues = (row: Record<string, unknown>): unknown[] => columns.map(([key]) => row[key]);
  return (rows) => {
    if (rows.length > 0) statement.run({ json: JSON.stringify(rows.map(getValues)) });
  };
}

/** Prepares one atomic statement that deletes rows by `primaryKey`. */
export function prepareBulkDelete(
  database: Database,
  table: SQLiteTable,
  primaryKey: SQLiteColumn,
): (keys: readonly (string | number)[]) => void {
  const statement = database
    .delete(table)
    .where(sql`${primaryKey} in (select value from json_each(${sql.placeholder('json')}))`)
    .prepare();
  return (keys) => {
    if (keys.length > 0) statement.run({ json: JSON.stringify(keys) });
  };
}
