import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { hasFormChanges } from '@/domain/record-draft';
import { listFormPhotos, type RecordForm } from '@/domain/record-form';
import { DraftSaveMessage } from '@/features/drafts/draft-save-message';
import { LeaveGuard } from '@/features/drafts/leave-guard';
import { RestoredDraftNotice } from '@/features/drafts/restored-draft-notice';
import type { DraftSession } from '@/features/drafts/use-draft-session';
import { joinLabels } from '@/i18n/labels';

import { ConditionFields } from './condition-fields';
import type { EditorData } from './load-editor-data';
import { LocationFields } from './location-fields';
import type { OpenedRecordDraft } from './open-record-draft';
import { PhotoFields } from './photo-fields';
import { BillFields, FormTextField } from './text-fields';
import { useRecordEditor } from './use-record-editor';

type RecordEditorProps = { openedDraft: OpenedRecordDraft; data: EditorData; onStartOver(): void };

export function RecordEditor({ openedDraft, data, onStartOver }: RecordEditorProps): ReactElement {
  const { t } = useTranslation();
  const { draft, isRestored, isRoomReplaced } = openedDraft;
  const { form, session, scrollRef, isClosing, scrollToPhotos, saveRecord, deleteRecord } =
    useRecordEditor(draft);
  const { control } = form;
  const [timePoint, removedPhotoIds, photoReplacements] = useWatch({
    control,
    name: ['timePoint', 'removedPhotoIds', 'photoReplacements'],
  });

  const isEdit = draft.target.type === 'edit';
  const isRecordDeleted = isEdit && data.savedRecord === null && !isClosing;
  const photos = listFormPhotos(data.savedRecord?.photos ?? [], session.photos, {
    removedPhotoIds,
    photoReplacements,
  });

  return (
    <Screen>
      {!isClosing && <FormLeaveGuard control={control} session={session} baseForm={draft.baseForm} />}
      <ScreenHeader
        exitType="close"
        title={t(isEdit ? 'recordEditor.editTitle' : 'recordEditor.addTitle')}
        subtitle={joinLabels(t, [t(`terms.timePoint.${timePoint}`), data.residence.name])}
      >
        {isEdit && !isRecordDeleted && (
          <IconButton
            icon={Trash}
            label={t('recordEditor.deleteRecord')}
            onPress={() => void deleteRecord()}
          />
        )}
      </ScreenHeader>
      <ScreenBody
        ref={scrollRef}
        footer={
          <>
            <DraftSaveMessage session={session} />
            <Button label={t('common.save')} onPress={() => void saveRecord()} />
          </>
        }
      >
        {isRestored && (
          <RestoredDraftNotice session={session} isRoomReplaced={isRoomReplaced} onDiscarded={onStartOver} />
        )}
        {isRecordDeleted && (
          <Banner
            title={t('recordEditor.recordDeletedTitle')}
            message={t('recordEditor.recordDeletedMessage')}
          />
        )}
        <PhotoFields
          form={form}
          session={session}
          data={data}
          photos={photos}
          onNoticeShown={scrollToPhotos}
        />
        <LocationFields control={control} recordId={draft.recordId} data={data} photos={photos} />
        <BillFields control={control} />
        <ConditionFields control={control} />
        <FormTextField control={control} name="memo" />
        {timePoint !== 'postBilling' && <FormTextField control={control} name="claimAmountText" />}
      </ScreenBody>
    </Screen>
  );
}

type FormLeaveGuardProps = { control: Control<RecordForm>; session: DraftSession; baseForm: RecordForm };

/** Watches the whole form here, so that the first keystroke does not re-render the editor. */
function FormLeaveGuard({ control, session, baseForm }: FormLeaveGuardProps): ReactElement {
  const isChanged = useWatch({ control, compute: (values) => hasFormChanges(baseForm, values) });
  return <LeaveGuard session={session} hasFormChanges={isChanged} />;
}
