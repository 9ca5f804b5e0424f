import { Mutex } from 'async-mutex';

/** What only the running process knows about the PendingCapture rows. IDs are PendingCapture IDs. */
export type CaptureQueueState = {
  /** Keeps two runs of the queue from processing the same row. */
  mutex: Mutex;
  /** Shots whose raw file the camera has not delivered yet. */
  capturingIds: Set<string>;
  /** Shots whose raw file could not be decoded. The queue skips them until a retry. */
  unreadableIds: Set<string>;
  /** Raw files that are still in the cache directory because their move failed. */
  unmovedFileUris: Map<string, string>;
  /** True when a failed write stopped the last run. */
  isBlocked: boolean;
};

export function createCaptureQueueState(): CaptureQueueState {
  return {
    mutex: new Mutex(),
    capturingIds: new Set(),
    unreadableIds: new Set(),
    unmovedFileUris: new Map(),
    isBlocked: false,
  };
}
