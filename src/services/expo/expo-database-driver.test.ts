import { expoDatabaseDriver } from './expo-database-driver';

const mockOpenPaths = new Set<string>();
const mockUnfinalizedSources = new Set<string>();

function mockPrepareStatement(source: string) {
  function throwIfFailing() {
    if (source.includes('failing')) throw new Error('database or disk is full');
  }
  mockUnfinalizedSources.add(source);
  return {
    executeSync() {
      throwIfFailing();
      return { changes: 0, lastInsertRowId: 0 };
    },
    finalizeSync() {
      mockUnfinalizedSources.delete(source);
      throwIfFailing();
    },
  };
}

beforeEach(() => mockUnfinalizedSources.clear());

jest.mock('expo-sqlite', () => {
  const defaultDatabaseDirectory = '/My App/Documents/SQLite';
  return {
    defaultDatabaseDirectory,
    openDatabaseSync(databaseName: string) {
      const databasePath = `${defaultDatabaseDirectory}/${databaseName}`;
      mockOpenPaths.add(databasePath);
      return { prepareSync: mockPrepareStatement, closeSync: () => mockOpenPaths.delete(databasePath) };
    },
  };
});

test('getFileUri is the percent-encoded URI of the file that open opens', () => {
  expoDatabaseDriver.open();
  expect([...mockOpenPaths]).toEqual(['/My App/Documents/SQLite/rental-photo-log.db']);
  expect(expoDatabaseDriver.getFileUri()).toBe('file:///My%20App/Documents/SQLite/rental-photo-log.db');
});

test('close closes the native connection', () => {
  expoDatabaseDriver.open().close();
  expect(mockOpenPaths.size).toBe(0);
});

test('a statement is finalized when the next one is prepared', () => {
  const { database } = expoDatabaseDriver.open();
  ['first', 'second', 'third'].forEach((source) => database.run(source));
  expect([...mockUnfinalizedSources]).toEqual(['third']);
});

test('a failed statement does not fail the next one', () => {
  const { database } = expoDatabaseDriver.open();
  expect(() => database.run('failing')).toThrow();
  expect(() => database.run('rollback')).not.toThrow();
});
