// These statements pass rows as JSON. Drizzle and expo-sqlite otherwise convert each value on its
// own, which dominates the time for thousands of rows, and each row count needs its own statement.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Returns an expression for the JSON text of an object with the keys of `columns`. */
export function buildJsonObject(columns: Record<string, SQLiteColumn>): SQL<string> {
  const properties = Object.entries(columns).map(([key, column]) =>
    column.dataType === 'boolean'
      ? sql`${key}, json(iif(${column}, 'true', 'false'))`
      : sql`${key}, ${column}`,
  );
  return sql`json_object(${sql.join(properties, sql`, `)})`;
}

/** Prepares one atomic statement that inserts rows, or updates those with the same `primaryKey`. */
export function prepareBulkUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): (rows: readonly Table['$inferSelect'][]) => void {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key]) => sql`value ->> ${key}`);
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
  return (rows) => {
    if (rows.length > 0) statement.run({ json: JSON.stringify(rows) });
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
