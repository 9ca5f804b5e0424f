import { usePickTask, type PickTask } from '@/features/photo-import/use-pick-task';
import { pickPhotosIntoDraft } from '@/photos/pick-photos';
import { useServices } from '@/services/services-context';

export type DraftPicker = Omit<PickTask, 'runPick'> & {
  /** The draft must be stored first. Resolves with the IDs of the imported photos. */
  pickPhotos(selectionLimit: number): Promise<string[]>;
};

export function useDraftPicker(draftKey: string): DraftPicker {
  const services = useServices();
  const { runPick, ...task } = usePickTask();
  return {
    ...task,
    pickPhotos: (selectionLimit) =>
      runPick((options) => pickPhotosIntoDraft(services, { ...options, draftKey, selectionLimit })),
  };
}
