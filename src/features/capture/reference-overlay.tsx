import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoLabel } from '@/components/photo-label';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { getDatePart } from '@/domain/date-time';
import type { Photo, Size } from '@/domain/photo';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { formatDate } from '@/i18n/formatters';
import { getRecordTitle, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { CameraChip } from './camera-chip';

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

type ReferenceOverlayProps = { photo: Photo; frameSize: Size; opacityPercent: number };

/** The whole move-in photo over the live image. A landscape photo is upright with the phone turned to the left. */
export function ReferenceOverlay({ photo, frameSize, opacityPercent }: ReferenceOverlayProps): ReactElement {
  const rotatedStyle = { width: frameSize.height, height: frameSize.width, transform: [{ rotate: '90deg' }] };
  return (
    <View testID="reference-overlay" aria-hidden style={[styles.overlay, { opacity: opacityPercent / 100 }]}>
      <PhotoImage photo={photo} contentFit="contain" style={isLandscape(photo) ? rotatedStyle : frameSize} />
    </View>
  );
}

type ReferenceCaptionProps = { photo: Photo; record: RecordWithPhotos; onShootNewDamage(): void };

/** Names the spot to find, and offers to shoot something that has no move-in photo. */
export function ReferenceCaption({ photo, record, onShootNewDamage }: ReferenceCaptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = photo.takenAt && formatDate(getDatePart(photo.takenAt), language);
  const title = getRecordTitle(t, record);
  useAnnouncement(title);
  return (
    <View style={styles.caption}>
      <View style={styles.firstRow}>
        <PhotoLabel label={title} style={styles.title} />
        <CameraChip label={t('capture.newDamage')} icon={Plus} onPress={onShootNewDamage} />
      </View>
      <PhotoLabel
        timePoint="moveIn"
        label={joinLabels(t, [t('terms.timePoint.moveIn'), date])}
        style={styles.date}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  caption: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  firstRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flexShrink: 1, marginVertical: spacing.xs },
  date: { alignSelf: 'flex-start' },
});
