import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { PhotoLabel } from '@/components/photo-label';
import { useAnnouncement } from '@/components/use-announcement';
import { getPhoto } from '@/database/photos';
import { getRecord } from '@/database/records';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { Photo } from '@/domain/photo';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { getRoomName } from '@/i18n/labels';
import { getPhotoFileStatus } from '@/photos/photo-files';
import type { PhotoServices } from '@/photos/photo-services';

import type { CameraContent } from './camera-frame';
import { DEFAULT_OPACITY_PERCENT, OpacitySlider } from './opacity-slider';
import { isLandscape, ReferenceCaption, ReferenceOverlay } from './reference-overlay';
import type { CaptureFlow } from './use-capture-flow';

type ReferenceDetails = { photo: Photo; record: RecordWithPhotos; isFileMissing: boolean };

/** Returns the camera's content for retaking `flow.reference`, or null when there is none. */
export function useRetakeContent(flow: CaptureFlow): CameraContent | null {
  const { t } = useTranslation();
  const [opacityPercent, setOpacityPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const { reference, shutter } = flow;
  const details = useDatabaseQuery(['referenceDetails', reference?.photoId], (services) =>
    reference === null ? null : loadReferenceDetails(services, reference.photoId),
  );
  if (reference === null || details === null) return null;

  const { photo, record, isFileMissing } = details;
  return {
    renderOverlay: (size) =>
      !isFileMissing && <ReferenceOverlay photo={photo} frameSize={size} opacityPercent={opacityPercent} />,
    top: <ReferenceCaption photo={photo} record={record} onShootNewDamage={flow.startNewDamage} />,
    hint: <RetakeHint flow={flow} details={details} />,
    notice: isFileMissing && (
      <Banner
        icon={ImageOff}
        title={t('capture.missingReference.title')}
        message={t('capture.missingReference.message')}
      />
    ),
    controls: !isFileMissing && <OpacitySlider percent={opacityPercent} onChange={setOpacityPercent} />,
    action: {
      label: t('capture.skip'),
      isDisabled: shutter.isCapturing,
      onPress: () => flow.skipReference(reference),
    },
  };
}

function RetakeHint({ flow, details }: { flow: CaptureFlow; details: ReferenceDetails }): ReactElement {
  const { t } = useTranslation();
  // The run moves to the next room by itself, so the first step there says where to go.
  const lastDestination = flow.shutter.shots.at(-1)?.destination;
  const isNewRoom =
    lastDestination?.type === 'retake' && lastDestination.location.roomId !== flow.step.roomId;
  const roomMessage = isNewRoom
    ? t('capture.hint.newRoom', { room: getRoomName(t, flow.roomPlan.room) })
    : null;
  useAnnouncement(roomMessage);
  return (
    <>
      {roomMessage !== null && <PhotoLabel timePoint="preMoveOut" label={roomMessage} />}
      {!details.isFileMissing && (
        <PhotoLabel label={t(isLandscape(details.photo) ? 'capture.hint.landscape' : 'capture.hint.align')} />
      )}
    </>
  );
}

function loadReferenceDetails(
  { database, fileStorage }: PhotoServices,
  photoId: string,
): ReferenceDetails | null {
  const photo = getPhoto(database, photoId);
  const record = photo && getRecord(database, photo.recordId);
  if (photo === null || record === null) return null;
  return { photo, record, isFileMissing: getPhotoFileStatus(fileStorage, photo.fileUri) === 'missing' };
}
