import { useState } from 'react';

import { useFeedback } from '@/components/use-feedback';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import { loadDraftPhotos, type DraftIdentity, type DraftPhotos } from './draft-storage';
import { useDraftPicker, type DraftPicker } from './use-draft-picker';
import { useDraftStorage, type DraftStorage } from './use-draft-storage';

/** Why the last press of Save did not save, apart from errors that are shown beside a field. */
type SaveProblem = 'photosInProgress' | 'databaseFailed';

export type DraftSession<Content = never> = DraftStorage<Content> &
  DraftPhotos & {
    picker: DraftPicker;
    hasPhotosInProgress: boolean;
    saveProblem: SaveProblem | null;
    reportSaveProblem(problem: SaveProblem): void;
  };

/** The state that the Record Editor and bill entry share: a stored draft and the photos that it adds. */
export function useDraftSession<Content>(
  identity: DraftIdentity,
  initialContent: Content,
): DraftSession<Content> {
  const { showSaveError } = useFeedback();
  const storage = useDraftStorage(identity, initialContent);
  const picker = useDraftPicker(identity.key);
  const draftPhotos = useDatabaseQuery(['draftPhotos', identity.key], ({ database }) =>
    loadDraftPhotos(database, identity.key),
  );
  const [saveProblem, setSaveProblem] = useState<SaveProblem | null>(null);
  const hasPhotosInProgress = picker.isBusy || draftPhotos.pendingCaptureCount > 0;

  if (saveProblem === 'photosInProgress' && !hasPhotosInProgress) setSaveProblem(null);

  function reportSaveProblem(problem: SaveProblem): void {
    setSaveProblem(problem);
    if (problem === 'databaseFailed') showSaveError();
  }

  return { ...storage, ...draftPhotos, picker, hasPhotosInProgress, saveProblem, reportSaveProblem };
}
