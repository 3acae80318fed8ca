import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrateDatabase';

/** Real SQLite in memory. Its contents outlive `openDatabase` calls, as a file's would. */
export class FakeDatabaseFile {
  /** The SQL of every INSERT, UPDATE and DELETE that has run. */
  readonly writeStatements: string[] = [];
  isOpenFailing = false;
  isWriteFailing = false;
  client: SqlJsDatabase | undefined;

  constructor(private readonly initialBytes?: Uint8Array) {}

  async openDatabase(): Promise<Database> {
    if (this.isOpenFailing) throw new Error('SQLITE_CANTOPEN: unable to open database file');
    const sqlJs = await initSqlJs();
    // Drizzle's sql.js driver decodes a blob as text unless it is an instance of a global Buffer.
    if (!('Buffer' in globalThis)) Object.assign(globalThis, { Buffer: Uint8Array });
    this.client ??= new sqlJs.Database(this.initialBytes);
    const database = drizzle(this.client, { logger: { logQuery: (sql) => this.checkWrite(sql) } });
    await migrateDatabase(database);
    return database;
  }

  private checkWrite(sql: string): void {
    if (!/^(insert|update|delete)/.test(sql)) return;
    if (this.isWriteFailing) throw new Error('SQLITE_FULL: database or disk is full');
    this.writeStatements.push(sql);
  }
}
