import { err, ok, type Result } from 'neverthrow';

import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

export type DatabaseError = { type: 'databaseFailed'; cause: unknown };

export type DatabaseServices = Pick<Services, 'database' | 'notifyCommit'>;

/** An async callback would commit at its first `await`, so a promise result is a compile error. */
type TransactionCallback<Value> = (
  transaction: Database,
) => Value extends PromiseLike<unknown> ? never : Value;

/** Commits `callback`'s writes, or none of them if it throws, and then reloads the screens' data. */
export function runInTransaction<Value>(
  services: DatabaseServices,
  callback: TransactionCallback<Value>,
): Result<Value, DatabaseError> {
  return runInSilentTransaction(services, callback).andTee(() => services.notifyCommit());
}

/** For frequent writes that no mounted screen displays, such as the text of a draft. */
export function runInSilentTransaction<Value>(
  services: Pick<Services, 'database'>,
  callback: TransactionCallback<Value>,
): Result<Value, DatabaseError> {
  try {
    return ok(services.database.transaction<Value>(callback));
  } catch (cause) {
    return err({ type: 'databaseFailed', cause });
  }
}
