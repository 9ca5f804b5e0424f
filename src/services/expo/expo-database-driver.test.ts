import { expoDatabaseDriver } from './expo-database-driver';

const mockOpenPaths = new Set<string>();

jest.mock('expo-sqlite', () => {
  const defaultDatabaseDirectory = '/My App/Documents/SQLite';
  return {
    defaultDatabaseDirectory,
    openDatabaseSync(databaseName: string) {
      const databasePath = `${defaultDatabaseDirectory}/${databaseName}`;
      mockOpenPaths.add(databasePath);
      return { closeSync: () => mockOpenPaths.delete(databasePath) };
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
