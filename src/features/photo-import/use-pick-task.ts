import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickOptions } from '@/photos/pick-photos';
import { useServices } from '@/services/services-context';

import { getPickProblemMessage, type PickProblem, type PickResult } from './pick-messages';

type ImportProgress = { processedCount: number; totalCount: number };

type StartPick = (options: Pick<PickOptions, 'onProgress' | 'signal'>) => Promise<PickResult>;

export type PickTask = {
  /** True from the opening of the picker, which can take seconds to deliver its files after it closes. */
  isBusy: boolean;
  /** Null while no photo is being imported. */
  progress: ImportProgress | null;
  problem: PickProblem | null;
  /** Resolves with the IDs of the imported photos. */
  runPick(startPick: StartPick): Promise<string[]>;
  /** Keeps the photos that are already imported. */
  cancelImport(): void;
  dismissProblem(): void;
};

/** The state of the system picker and of the import that follows it. One runs at a time. */
export function usePickTask(): PickTask {
  const { t } = useTranslation();
  const { system } = useServices();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  async function runPick(startPick: StartPick): Promise<string[]> {
    if (abortControllerRef.current !== null) return [];
    abortControllerRef.current = new AbortController();
    setIsBusy(true);
    setProblem(null);
    const releaseWakeLock = system.keepScreenAwake();
    const result = await startPick({
      signal: abortControllerRef.current.signal,
      onProgress: (processedCount, totalCount) => setProgress({ processedCount, totalCount }),
    });
    releaseWakeLock();
    abortControllerRef.current = null;
    setIsBusy(false);
    setProgress(null);
    setProblem(getPickProblemMessage(t, result));
    return result.isOk() ? result.value.importedPhotos.map(({ id }) => id) : [];
  }

  return {
    isBusy,
    progress,
    problem,
    runPick,
    cancelImport: () => abortControllerRef.current?.abort(),
    dismissProblem: () => setProblem(null),
  };
}
