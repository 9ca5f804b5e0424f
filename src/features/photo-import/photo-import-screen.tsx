import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { ProgressCard } from '@/components/progress-card';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import { getImportDraftKey } from '@/domain/draft-key';
import { MAX_IMPORT_PHOTO_COUNT } from '@/domain/photo-import';
import type { Residence } from '@/domain/residence';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { discardDraft } from '@/features/drafts/draft-storage';
import { useServices } from '@/services/services-context';

import { loadImportDraft } from './import-draft';
import { PhotoAssignment } from './photo-assignment';
import { PickProblemBanner } from './pick-problem-banner';
import { useImportPicker } from './use-import-picker';

export function PhotoImportScreen(): ReactElement | null {
  const residence = useActiveResidence();
  return residence && <PhotoImport residence={residence} />;
}

function PhotoImport({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showSaveError } = useFeedback();
  const draft = useDatabaseQuery(['importDraft', residence.id], () =>
    loadImportDraft(services, residence.id),
  );
  const { isBusy, progress, problem, pickPhotos, cancelImport, dismissProblem } = useImportPicker(
    residence.id,
  );
  const [assignedCount, setAssignedCount] = useState(0);
  const hasPhotos = draft.photos.length > 0;

  async function discardPhotos(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photoImport.discard.title'),
      message: t('photoImport.discard.message'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) discardDraft(services, getImportDraftKey(residence.id)).orTee(showSaveError);
  }

  const banner = problem && <PickProblemBanner problem={problem} onDismiss={dismissProblem} />;
  const progressCard = progress && (
    <ProgressCard
      title={t('photoImport.importing')}
      detail={`${progress.processedCount} / ${progress.totalCount}`}
      fraction={progress.processedCount / progress.totalCount}
      onCancel={cancelImport}
    />
  );
  const buttons =
    assignedCount === 0 ? (
      <Button label={t('common.choosePhotos')} icon={Images} isBusy={isBusy} onPress={pickPhotos} />
    ) : (
      <>
        <Button label={t('common.done')} onPress={navigateBack} />
        <Button label={t('photoImport.chooseMore')} variant="plain" isBusy={isBusy} onPress={pickPhotos} />
      </>
    );

  return (
    <Screen>
      <ScreenHeader title={t('photoImport.title')} subtitle={residence.name} exitType="close">
        {hasPhotos && (
          <IconButton
            icon={Trash}
            label={t('photoImport.discard.action')}
            isDisabled={isBusy}
            onPress={discardPhotos}
          />
        )}
      </ScreenHeader>
      {hasPhotos ? (
        <PhotoAssignment
          residence={residence}
          draft={draft}
          banner={banner}
          progressCard={progressCard}
          onAssigned={(count) => setAssignedCount(assignedCount + count)}
        >
          {draft.photos.length < MAX_IMPORT_PHOTO_COUNT && (
            <Button
              label={t('photoImport.chooseMore')}
              icon={ImagePlus}
              variant="secondary"
              isCompact
              isDisabled={isBusy}
              onPress={pickPhotos}
            />
          )}
        </PhotoAssignment>
      ) : (
        <ScreenBody footer={progressCard ?? buttons}>
          {banner}
          {assignedCount === 0 ? (
            <EmptyState
              icon={Images}
              title={t('photoImport.intro.title')}
              message={t('photoImport.intro.message', { maxCount: MAX_IMPORT_PHOTO_COUNT })}
            />
          ) : (
            <EmptyState
              icon={CircleCheck}
              title={t('photoImport.finished.title', { count: assignedCount })}
              message={t('photoImport.finished.message')}
            />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
