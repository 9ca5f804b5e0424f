import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useFeedback } from '@/components/use-feedback';
import { getDraftPhotoRoom, type ViewerPhoto } from '@/database/viewer-photos';
import { getDatePart } from '@/domain/date-time';
import { createFileName } from '@/domain/file-name';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { sharePhoto } from './share-photo';

type SharePhotoButtonProps = { item: ViewerPhoto; isDisabled: boolean };

export function SharePhotoButton({
  item: { photo, owner },
  isDisabled,
}: SharePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useFeedback();
  const isSharingRef = useRef(false);

  async function shareCurrentPhoto(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    const room = owner === null ? getDraftPhotoRoom(services.database, photo.id) : owner.room;
    const captureDate = photo.takenAt === null ? t('terms.captureTimeUnknown') : getDatePart(photo.takenAt);
    const fileName = createFileName([getRoomName(t, room), captureDate], 'jpg');
    const result = await sharePhoto(services, photo.fileUri, fileName);
    isSharingRef.current = false;
    if (result.isErr()) showError(t('photoViewer.shareFailed'));
  }

  return (
    <IconButton
      icon={Share}
      label={t('photoViewer.share')}
      isDisabled={isDisabled}
      onPress={() => void shareCurrentPhoto()}
    />
  );
}
