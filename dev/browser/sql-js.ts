import { drizzle } from 'drizzle-orm/sql-js';
// The package's root resolves to a Node build when Metro bundles this entry for a phone.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { OpenSqlite } from '../../test/fakes/fake-database-driver';

export async function loadSqlJs(): Promise<OpenSqlite> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });

  return (initialContent, logger) => {
    const client = new sqlJs.Database(new Uint8Array(initialContent));

    function serialize(): Uint8Array {
      try {
        return client.export();
      } catch {
        // export() copies through SQLite's backup API, which rejects a damaged file. No statement changed it.
        return initialContent;
      }
    }

    return {
      database: drizzle(client, { logger }),
      serialize,
      close() {
        const finalContent = serialize();
        client.close();
        return finalContent;
      },
    };
  };
}
