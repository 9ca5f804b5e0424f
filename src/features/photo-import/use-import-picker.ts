import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/use-confirmation';
import { useServices } from '@/services/services-context';

import { pickImportPhotos } from './import-draft';
import { getPickProblemMessage, type PickProblem } from './pick-messages';

type ImportProgress = { processedCount: number; totalCount: number };

export type ImportPicker = {
  /** True from the opening of the picker to the end of the import. */
  isBusy: boolean;
  /** Null until the picker has closed. */
  progress: ImportProgress | null;
  problem: PickProblem | null;
  pickPhotos(): Promise<void>;
  cancelImport(): void;
  dismissProblem(): void;
};

/** Runs the picker and the import that follows, and asks before the screen is left meanwhile. */
export function useImportPicker(residenceId: string): ImportPicker {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  async function pickPhotos(): Promise<void> {
    if (abortControllerRef.current !== null) return;
    abortControllerRef.current = new AbortController();
    setIsBusy(true);
    setProblem(null);
    const allowScreenLock = services.system.keepScreenAwake();
    const result = await pickImportPhotos(services, residenceId, {
      signal: abortControllerRef.current.signal,
      onProgress: (processedCount, totalCount) => setProgress({ processedCount, totalCount }),
    });
    allowScreenLock();
    abortControllerRef.current = null;
    setIsBusy(false);
    setProgress(null);
    setProblem(getPickProblemMessage(t, result));
  }

  function cancelImport(): void {
    abortControllerRef.current?.abort();
  }

  usePreventRemove(progress !== null, async ({ data }) => {
    const shouldStop = await confirm({
      title: t('photoImport.stop.title'),
      message: t('photoImport.stop.message'),
      confirmLabel: t('photoImport.stop.confirm'),
      cancelLabel: t('photoImport.stop.cancel'),
    });
    if (!shouldStop) return;
    cancelImport();
    navigation.dispatch(data.action);
  });

  return { isBusy, progress, problem, pickPhotos, cancelImport, dismissProblem: () => setProblem(null) };
}
