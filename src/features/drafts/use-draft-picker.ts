import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPickProblemMessage, type PickProblem } from '@/features/photo-import/pick-messages';
import { pickPhotosIntoDraft } from '@/photos/pick-photos';
import { useServices } from '@/services/services-context';

type ImportProgress = { processedCount: number; totalCount: number };

export type DraftPicker = {
  /** True from the opening of the picker, which can take seconds to deliver its files after it closes. */
  isBusy: boolean;
  /** Null while no photo is being imported. */
  progress: ImportProgress | null;
  problem: PickProblem | null;
  /** The draft must be stored first. Resolves with the IDs of the imported photos. */
  pickPhotos(selectionLimit: number): Promise<string[]>;
  /** Keeps the photos that are already imported. */
  cancelImport(): void;
  dismissProblem(): void;
};

/** Runs the system picker and the import that follows, one at a time. */
export function useDraftPicker(draftKey: string): DraftPicker {
  const { t } = useTranslation();
  const services = useServices();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  async function pickPhotos(selectionLimit: number): Promise<string[]> {
    if (abortControllerRef.current !== null) return [];
    abortControllerRef.current = new AbortController();
    setIsBusy(true);
    setProblem(null);
    const result = await pickPhotosIntoDraft(services, {
      draftKey,
      selectionLimit,
      signal: abortControllerRef.current.signal,
      onProgress: (processedCount, totalCount) => setProgress({ processedCount, totalCount }),
    });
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
    pickPhotos,
    cancelImport: () => abortControllerRef.current?.abort(),
    dismissProblem: () => setProblem(null),
  };
}
