import type { TFunction } from 'i18next';

import type { pickPhotosIntoDraft, PickSummary } from '@/photos/pick-photos';

const MAX_LISTED_NAME_COUNT = 5;

export type PickProblem = { title: string; message: string; isPermissionDenied: boolean };

export type PickResult = Awaited<ReturnType<typeof pickPhotosIntoDraft>>;

/** Returns null when every chosen photo was added, or the user cancelled. */
export function getPickProblemMessage(t: TFunction, result: PickResult): PickProblem | null {
  if (result.isOk()) return describeSummary(t, result.value);
  switch (result.error.type) {
    case 'permissionDenied':
      return {
        title: t('photoImport.problem.permissionTitle'),
        message: t('photoImport.problem.permissionMessage'),
        isPermissionDenied: true,
      };
    case 'pickerFailed':
      return {
        title: t('photoImport.problem.pickerTitle'),
        message: t('photoImport.problem.pickerMessage'),
        isPermissionDenied: false,
      };
    case 'databaseFailed':
      return {
        title: t('common.saveFailed'),
        message: t('common.saveFailedHint'),
        isPermissionDenied: false,
      };
  }
}

function describeSummary(t: TFunction, summary: PickSummary): PickProblem | null {
  const { importedPhotos, unreadablePhotos, unsavedCount, overLimitCount } = summary;
  const rejectedCount = unreadablePhotos.length + unsavedCount + overLimitCount;
  if (rejectedCount === 0) return null;

  const sentences = [
    unreadablePhotos.length > 0 &&
      t('photoImport.problem.unreadable', { names: listPhotoNames(t, unreadablePhotos) }),
    unsavedCount > 0 && t('photoImport.problem.unsaved'),
    overLimitCount > 0 && t('photoImport.problem.overLimit', { count: overLimitCount }),
    importedPhotos.length > 0 && t('photoImport.problem.added', { count: importedPhotos.length }),
  ];
  return {
    title: t('photoImport.problem.title', { count: rejectedCount }),
    message: sentences.filter(Boolean).join('\n'),
    isPermissionDenied: false,
  };
}

function listPhotoNames(t: TFunction, photos: PickSummary['unreadablePhotos']): string {
  // Pickers often report a generated file name, so the position in the selection is given too.
  const names = photos.slice(0, MAX_LISTED_NAME_COUNT).map(({ index, fileName }) => {
    const position = t('photoImport.problem.unnamedPhoto', { number: index + 1 });
    return fileName === null ? position : `${position} (${fileName})`;
  });
  if (photos.length > names.length)
    names.push(t('photoImport.problem.morePhotos', { count: photos.length - names.length }));
  return names.join(t('common.listSeparator'));
}
