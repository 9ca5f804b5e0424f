import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import type { PhotoContent } from '@/domain/photo';
import { useCameraPermission } from '@/features/capture/use-camera-permission';
import { routes } from '@/features/navigation/routes';
import { useServices } from '@/services/services-context';

import { removeDraftPhoto } from './draft-storage';
import type { DraftSession } from './use-draft-session';

export type PhotoActionOptions = {
  session: DraftSession;
  /** The camera shows these as the destination of its shots. */
  cameraLabels: { title: string; subtitle: string };
  /** Called for a photo that the draft did not add. `replacementId` is the draft photo that replaces it. */
  onRemoveSavedPhoto?(photoId: string, replacementId?: string): void;
};

type PhotoActions = {
  isCameraRefused: boolean;
  takePhotos(maxPhotoCount: number): Promise<void>;
  choosePhotos(selectionLimit: number): Promise<string[]>;
  /** Asks first when the photo would be deleted immediately and has no copy in the library. */
  removePhoto(photo: PhotoContent): Promise<void>;
  /** Offers to replace or remove an unreadable photo. */
  repairPhoto(photo: PhotoContent): Promise<void>;
};

export function usePhotoActions({
  session,
  cameraLabels,
  onRemoveSavedPhoto,
}: PhotoActionOptions): PhotoActions {
  const { t } = useTranslation();
  const services = useServices();
  const { isRefused, requestAccess } = useCameraPermission();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();
  const isDraftPhoto = (photo: PhotoContent): boolean => session.photos.some(({ id }) => id === photo.id);

  async function takePhotos(maxPhotoCount: number): Promise<void> {
    Keyboard.dismiss();
    if (!(await requestAccess()) || !session.storeContent()) return;
    // Unlike `push`, `navigate` opens one camera on a double tap.
    router.navigate(routes.draftCamera({ draftKey: session.draftKey, maxPhotoCount, ...cameraLabels }));
  }

  async function choosePhotos(selectionLimit: number): Promise<string[]> {
    Keyboard.dismiss();
    return session.storeContent() ? session.picker.pickPhotos(selectionLimit) : [];
  }

  function releasePhoto(photo: PhotoContent, replacementId?: string): void {
    if (isDraftPhoto(photo))
      removeDraftPhoto(services, photo.id).orTee(() => showError(t('common.deleteFailed')));
    else onRemoveSavedPhoto?.(photo.id, replacementId);
  }

  async function removePhoto(photo: PhotoContent): Promise<void> {
    if (isDraftPhoto(photo) && photo.captureSource === 'camera') {
      const isConfirmed = await requestConfirmation({
        title: t('drafts.photos.deleteTitle'),
        message: t('drafts.photos.deleteMessage'),
        confirmLabel: t('common.delete'),
      });
      if (!isConfirmed) return;
    }
    releasePhoto(photo);
  }

  async function repairPhoto(photo: PhotoContent): Promise<void> {
    const choice = await services.dialogs.showDialog({
      title: t('terms.photoUnreadable'),
      message: t('drafts.photos.unreadableHint'),
      buttons: [
        { label: t('common.cancel'), value: null, style: 'cancel' },
        { label: t('drafts.photos.removeAction'), value: 'remove', style: 'destructive' },
        { label: t('drafts.photos.replaceAction'), value: 'replace' },
      ],
    });
    if (choice === 'remove') releasePhoto(photo);
    if (choice !== 'replace') return;
    const [replacementId] = await choosePhotos(1);
    if (replacementId !== undefined) releasePhoto(photo, replacementId);
  }

  return { isCameraRefused: isRefused, takePhotos, choosePhotos, removePhoto, repairPhoto };
}
