// These statements pass rows as JSON. Drizzle and expo-sqlite otherwise convert each value on its
// own, which dominates the time for thousands of rows, and each row count needs its own statement.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { prepareLazily } from './prepareLazily';
import { createOverwriteClause } from './prepareUpsert';

const JSON_ELEMENTS = sql`json_each(${sql.placeholder('json')})`;

/** Prepares one atomic statement that inserts rows, or updates those with the same `primaryKey`. */
export function prepareBulkUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): (rows: readonly Table['$inferSelect'][]) => void {
  const columns = Object.entries(getTableColumns(table));
  const runStatement = prepareLazily(() => {
    const values = columns.map((_column, index) => `value ->> '$[${index}]'`).join(', ');
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    const source = sql`select ${sql.raw(values)} from ${JSON_ELEMENTS} where true`;
    return database
      .insert(table)
      .select(source)
      .onConflictDoUpdate(createOverwriteClause(table, primaryKey))
      .prepare();
  });
  const getValues = (row: Record<string, unknown>): unknown[] => columns.map(([key]) => row[key]);
  return (rows) => {
    if (rows.length > 0) runStatement({ json: JSON.stringify(rows.map(getValues)) });
  };
}

/** Prepares one atomic statement that deletes rows by `primaryKey`. */
export function prepareBulkDelete(
  database: Database,
  table: SQLiteTable,
  primaryKey: SQLiteColumn,
): (keys: readonly (string | number)[]) => void {
  const condition = sql`${primaryKey} in (select value from ${JSON_ELEMENTS})`;
  const runStatement = prepareLazily(() => database.delete(table).where(condition).prepare());
  return (keys) => {
    if (keys.length > 0) runStatement({ json: JSON.stringify(keys) });
  };
}
