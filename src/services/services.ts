import type { Mutex } from 'async-mutex';

import type { CaptureQueueState } from './capture-queue-state';
import type { Database } from './database-driver';
import type { DeviceServices } from './device-services';

/** The device services plus the state that exists once the database is open. */
export type Services = DeviceServices & {
  captureQueue: CaptureQueueState;
  database: Database;
  /** Called after a commit, so that the screens reload their data. */
  notifyCommit(): void;
  /**
   * Serializes import, cleanup, backup and restore. A file gains its reference before the mutex is released,
   * so these tasks cannot race on a file that several photos share. Not reentrant.
   */
  photoFileMutex: Mutex;
  /** Serializes reports, because concurrent print calls never settle. */
  reportMutex: Mutex;
};
