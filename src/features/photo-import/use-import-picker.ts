import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/use-confirmation';
import { useServices } from '@/services/services-context';

import { pickImportPhotos } from './import-draft';
import { usePickTask, type PickTask } from './use-pick-task';

type ImportPicker = Omit<PickTask, 'runPick'> & { pickPhotos(): void };

/** Picks photos for the bulk import, and asks before the screen is left while they are imported. */
export function useImportPicker(residenceId: string): ImportPicker {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runPick, ...task } = usePickTask();

  usePreventRemove(task.progress !== null, async ({ data }) => {
    const shouldStop = await requestConfirmation({
      title: t('photoImport.stop.title'),
      message: t('photoImport.stop.message'),
      confirmLabel: t('photoImport.stop.confirm'),
      cancelLabel: t('photoImport.stop.cancel'),
    });
    if (!shouldStop) return;
    task.cancelImport();
    navigation.dispatch(data.action);
  });

  return {
    ...task,
    pickPhotos: () => void runPick((options) => pickImportPhotos(services, residenceId, options)),
  };
}
