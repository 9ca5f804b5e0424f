import type { Result } from 'neverthrow';
import { useEffect, useRef, useState } from 'react';

import type { TaskOptions, TaskProgress } from '@/backup/backup-task';
import type { DeviceServices } from '@/services/device-services';

export type BackupTask<Failure> = {
  isRunning: boolean;
  /** Null until the task reports progress, and thus while a system picker is open. */
  progress: TaskProgress | null;
  /** The failure of the last run. A cancellation is not one. */
  error: Exclude<Failure, { type: 'cancelled' }> | null;
  /** Does nothing while a task is running. Resolves with null unless the task succeeds. */
  runTask<Value>(task: (options: TaskOptions) => Promise<Result<Value, Failure>>): Promise<Value | null>;
  cancelTask(): void;
  clearError(): void;
};

/** Runs one long task at a time with the screen awake, and cancels it when the screen closes. */
export function useBackupTask<Failure extends { type: string }>({
  haptics,
  system,
}: Pick<DeviceServices, 'haptics' | 'system'>): BackupTask<Failure> {
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [error, setError] = useState<BackupTask<Failure>['error']>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Value>(
    task: (options: TaskOptions) => Promise<Result<Value, Failure>>,
  ): Promise<Value | null> {
    if (controllerRef.current !== null) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsRunning(true);
    setError(null);

    const releaseWakeLock = system.keepScreenAwake();
    const result = await task({
      signal: controller.signal,
      onProgress: (next) => setProgress((previous) => (hasEqualPercent(previous, next) ? previous : next)),
    }).finally(() => {
      releaseWakeLock();
      controllerRef.current = null;
      setIsRunning(false);
      setProgress(null);
    });

    if (result.isOk()) return result.value;
    if (isReportable(result.error)) {
      haptics.playHaptic('error');
      setError(result.error);
    }
    return null;
  }

  return {
    isRunning,
    progress,
    error,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}

function isReportable<Failure extends { type: string }>(
  error: Failure,
): error is Exclude<Failure, { type: 'cancelled' }> {
  return error.type !== 'cancelled';
}

/** Limits a phase to about 100 renders, however many photos it has. */
function hasEqualPercent(previous: TaskProgress | null, next: TaskProgress): boolean {
  const getPercent = ({ fraction }: TaskProgress): number => Math.floor((fraction ?? 0) * 100);
  return previous?.phase === next.phase && getPercent(previous) === getPercent(next);
}
