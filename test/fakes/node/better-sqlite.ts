import BetterSqlite from 'better-sqlite3';
import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { SqliteConnection } from '../fake-database-driver';

export function openBetterSqlite(content: Uint8Array, logger: Logger): SqliteConnection {
  const client = new BetterSqlite(content.length === 0 ? ':memory:' : Buffer.from(content));
  // better-sqlite3 is compiled with foreign keys on; expo-sqlite is not.
  client.pragma('foreign_keys = OFF');

  return {
    database: drizzle(client, { logger }),
    serialize: () => client.serialize(),
    close() {
      if (client.inTransaction) client.exec('ROLLBACK');
      const finalContent = client.serialize();
      client.close();
      return finalContent;
    },
  };
}
