import { drizzle } from 'drizzle-orm/expo-sqlite';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

import type { DatabaseDriver } from '../database-driver';

const DATABASE_FILE_NAME = 'rental-photo-log.db';

export const expoDatabaseDriver: DatabaseDriver = {
  open() {
    // A cached connection would keep a replaced file open and carry over its PRAGMA settings.
    const client = openDatabaseSync(DATABASE_FILE_NAME, { useNewConnection: true });
    return { database: drizzle(client), close: () => client.closeSync() };
  },
  // `defaultDatabaseDirectory` is a plain path on both systems.
  getFileUri: () => encodeURI(`file://${defaultDatabaseDirectory}/${DATABASE_FILE_NAME}`),
};
