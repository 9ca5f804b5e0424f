import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { InlineMessage } from '@/components/inline-message';
import { ProgressCard } from '@/components/progress-card';
import { spacing, useIsLargeText } from '@/components/theme';
import { MAX_PHOTOS_PER_RECORD } from '@/domain/condition-record';
import type { PhotoContent } from '@/domain/photo';
import { CameraPermissionBanner } from '@/features/capture/camera-permission-banner';
import { PendingCaptureBanner } from '@/features/capture/pending-capture-banner';
import { routes } from '@/features/navigation/routes';
import { PickProblemBanner } from '@/features/photo-import/pick-problem-banner';

import { PhotoSourceButtons, type SourceButtonsLayout } from './photo-source-buttons';
import { PendingPhotoTile, PhotoTile } from './photo-tile';
import type { DraftPicker } from './use-draft-picker';
import { usePhotoActions, type PhotoActionOptions } from './use-photo-actions';

const COLUMN_COUNT = 3;
const TILE_HEIGHT = 104;

/** Indexed by the number of tiles in the last row. */
const BUTTON_LAYOUTS: readonly SourceButtonsLayout[] = ['row', 'twoCells', 'oneCell'];

type DraftPhotoGridProps = PhotoActionOptions & {
  photos: readonly PhotoContent[];
  /** Called when a banner or the progress appears above the photos, so that the form can scroll to it. */
  onNoticeShown(): void;
};

/** The photos of a form, the buttons that add more, and the state of an addition in progress. */
export function DraftPhotoGrid({
  photos,
  onNoticeShown,
  ...actionOptions
}: DraftPhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const actions = usePhotoActions(actionOptions);
  const { draftKey, pendingCaptureCount, picker } = actionOptions.session;

  const tileCount = photos.length + pendingCaptureCount;
  const remainingCount = MAX_PHOTOS_PER_RECORD - tileCount;
  const rowWidth = windowWidth - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.sm;
  const tileSize = { width: Math.floor(rowWidth / COLUMN_COUNT), height: TILE_HEIGHT };
  const buttonLayout = isLargeText ? undefined : BUTTON_LAYOUTS[tileCount % COLUMN_COUNT];

  const hasPickerNotice = picker.progress !== null || picker.problem !== null;
  const revealNotice = useEffectEvent(onNoticeShown);
  useEffect(() => {
    if (actions.isCameraRefused || hasPickerNotice) revealNotice();
  }, [actions.isCameraRefused, hasPickerNotice]);

  function openViewer(photo: PhotoContent): void {
    Keyboard.dismiss();
    router.navigate(
      routes.photoViewer(
        photos.map(({ id }) => id),
        photo.id,
      ),
    );
  }

  return (
    <>
      {actions.isCameraRefused && <CameraPermissionBanner />}
      <PendingCaptureBanner draftKey={draftKey} />
      <PickerStatus picker={picker} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            size={tileSize}
            onOpen={() => openViewer(photo)}
            onRepair={() => void actions.repairPhoto(photo)}
            onRemove={() => void actions.removePhoto(photo)}
          />
        ))}
        {Array.from({ length: pendingCaptureCount }, (_, index) => (
          <PendingPhotoTile key={index} size={tileSize} />
        ))}
        <PhotoSourceButtons
          layout={buttonLayout ?? 'row'}
          isDisabled={remainingCount <= 0 || picker.isBusy}
          onTakePhoto={() => void actions.takePhotos(remainingCount)}
          onChoosePhotos={() => void actions.choosePhotos(remainingCount)}
        />
      </View>
      {remainingCount === 0 && (
        <InlineMessage
          type="hint"
          message={t('drafts.photos.limitReached', { maxCount: MAX_PHOTOS_PER_RECORD })}
        />
      )}
    </>
  );
}

function PickerStatus({ picker }: { picker: DraftPicker }): ReactElement | null {
  const { t } = useTranslation();
  const { progress, problem } = picker;
  if (progress !== null) {
    return (
      <ProgressCard
        title={t('drafts.photos.importing')}
        detail={`${progress.processedCount + 1} / ${progress.totalCount}`}
        fraction={progress.processedCount / progress.totalCount}
        onCancel={picker.cancelImport}
      />
    );
  }
  return problem && <PickProblemBanner problem={problem} onDismiss={picker.dismissProblem} />;
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
