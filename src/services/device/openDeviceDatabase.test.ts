import { openDatabaseSync } from 'expo-sqlite';

import { openDeviceDatabase } from './openDeviceDatabase';
import { migrateDatabase } from '../../database/migrateDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('../../database/migrateDatabase');

const connection = { execSync: jest.fn(), closeSync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseSync.mockReturnValue(connection);
});

test('enables write-ahead logging', async () => {
  await openDeviceDatabase();
  expect(connection.execSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('disables the fsync for each commit', async () => {
  await openDeviceDatabase();
  expect(connection.execSync).toHaveBeenCalledWith('PRAGMA synchronous = NORMAL');
});

test('resolves to the migrated database', async () => {
  const database = await openDeviceDatabase();
  expect(migrateDatabase).toHaveBeenCalledWith(database);
});

test('closes the connection when a migration fails', async () => {
  migrateDatabase.mockRejectedValue(new Error('disk I/O error'));
  await expect(openDeviceDatabase()).rejects.toThrow('disk I/O error');
  expect(connection.closeSync).toHaveBeenCalledTimes(1);
});

test('a retry opens a new connection to the same file', async () => {
  migrateDatabase.mockRejectedValueOnce(new Error());
  await openDeviceDatabase().catch(openDeviceDatabase);
  expect(openDatabaseSync.mock.calls).toEqual(
    Array(2).fill(['ampdeck.db', { useNewConnection: true }]),
  );
});
