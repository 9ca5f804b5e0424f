import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/inline-message';
import { MAX_PHOTOS_PER_RECORD } from '@/domain/condition-record';
import type { PhotoContent } from '@/domain/photo';
import { findContentError, type RecordForm } from '@/domain/record-form';
import { hasDescription } from '@/domain/record-texts';
import { ActionNotice } from '@/features/drafts/action-notice';
import { DraftPhotoGrid } from '@/features/drafts/draft-photo-grid';
import type { DraftSession } from '@/features/drafts/use-draft-session';
import { getRoomName, joinLabels } from '@/i18n/labels';

import type { EditorData } from './load-editor-data';

type PhotoFieldsProps = {
  form: UseFormReturn<RecordForm>;
  session: DraftSession;
  data: EditorData;
  photos: readonly PhotoContent[];
  onNoticeShown(): void;
};

export function PhotoFields({
  form: { control, getValues, setValue },
  session,
  data,
  photos,
  onNoticeShown,
}: PhotoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [roomId, timePoint] = useWatch({ control, name: ['roomId', 'timePoint'] });
  const removedCount = (data.savedRecord?.photos.length ?? 0) + session.photos.length - photos.length;
  const cameraLabels = {
    title: getRoomName(t, data.rooms.find((room) => room.id === roomId) ?? null),
    subtitle: joinLabels(t, [t(`terms.timePoint.${timePoint}`), data.residence.name]),
  };

  function removeSavedPhoto(photoId: string, replacementId?: string): void {
    if (replacementId !== undefined)
      setValue('photoReplacements', [...getValues('photoReplacements'), { photoId, replacementId }]);
    setValue('removedPhotoIds', [...getValues('removedPhotoIds'), photoId]);
  }

  function undoRemovals(): void {
    setValue('removedPhotoIds', []);
    setValue('photoReplacements', []);
  }

  return (
    <>
      <DraftPhotoGrid
        session={session}
        photos={photos}
        cameraLabels={cameraLabels}
        onNoticeShown={onNoticeShown}
        onRemoveSavedPhoto={removeSavedPhoto}
      />
      {!session.hasPhotosInProgress && <ContentErrorMessage control={control} photoCount={photos.length} />}
      {removedCount > 0 && (
        <ActionNotice
          icon={Trash}
          message={t('recordEditor.removedPhotos', { count: removedCount })}
          actionLabel={t('recordEditor.undoRemoval')}
          onPress={undoRemovals}
        />
      )}
    </>
  );
}

function ContentErrorMessage({
  control,
  photoCount,
}: {
  control: Control<RecordForm>;
  photoCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isSubmitted } = useFormState({ control });
  const isDescribed = useWatch({ control, compute: hasDescription });
  const error = findContentError(photoCount, isDescribed);
  if (error?.type === 'tooManyPhotos') {
    return (
      <InlineMessage
        type="error"
        message={t('recordEditor.tooManyPhotos', {
          maxCount: MAX_PHOTOS_PER_RECORD,
          excessCount: error.excessCount,
        })}
      />
    );
  }
  return error !== null && isSubmitted ? (
    <InlineMessage type="error" message={t('recordEditor.noContent')} />
  ) : null;
}
