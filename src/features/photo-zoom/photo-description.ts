import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import type { PhotoContent } from '@/domain/photo';
import { getCaptureTimeLabel } from '@/i18n/labels';

/** What a screen reader says for a photo: `subject`, the capture time and the number of markers. */
export function getPhotoDescription(
  t: TFunction,
  subject: string,
  photo: PhotoContent,
  language: Language,
): string {
  const count = photo.markers.length;
  const parts = [subject, getCaptureTimeLabel(t, photo.takenAt, language)];
  if (count > 0) parts.push(t('photoViewer.markerCount', { count }));
  return parts.join(t('common.listSeparator'));
}
