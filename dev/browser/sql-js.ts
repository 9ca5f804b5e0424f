import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { OpenSqlite } from '../../test/fakes/fake-database-driver';

export async function loadSqlJs(): Promise<OpenSqlite> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });

  return (content, logger) => {
    const client = new sqlJs.Database(new Uint8Array(content));
    return {
      database: drizzle(client, { logger }),
      serialize() {
        // export() reopens the connection, which resets this pragma.
        const foreignKeysSetting = client.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
        const currentContent = client.export();
        client.run(`PRAGMA foreign_keys = ${Number(foreignKeysSetting)}`);
        return currentContent;
      },
      close() {
        const finalContent = client.export();
        client.close();
        return finalContent;
      },
    };
  };
}
