import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PhotoLabel } from '@/components/photo-label';
import { spacing } from '@/components/theme';
import type { Size } from '@/domain/photo';
import type { PhotoPair, RecordPhoto } from '@/domain/photo-comparison';
import type { ZoomBounds } from '@/domain/zoom-transform';
import { getPhotoDescription } from '@/features/photo-zoom/photo-description';
import type { Zoom } from '@/features/photo-zoom/use-zoom';
import { ZoomablePhoto } from '@/features/photo-zoom/zoomable-photo';
import { useLanguage } from '@/i18n/use-language';

/** The props of both layouts. `bounds` describes one viewport, which both photos fit and `zoom` applies to. */
export type PairViewProps = { pair: PhotoPair; zoom: Zoom; bounds: ZoomBounds; shouldShowMarkers: boolean };

type ComparedPhotoProps = { item: RecordPhoto; zoom: Zoom; viewportSize: Size; shouldShowMarkers: boolean };

export function ComparedPhoto({
  item: { record, photo },
  zoom,
  viewportSize,
  shouldShowMarkers,
}: ComparedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ZoomablePhoto
      key={photo.id}
      photo={photo}
      label={getPhotoDescription(t, t(`terms.timePoint.${record.timePoint}`), photo, language)}
      viewportSize={viewportSize}
      liveTransform={zoom.liveTransform}
      shouldShowMarkers={shouldShowMarkers}
    />
  );
}

/** Names the time point in the top left corner of its parent, unless `style` moves it. */
export function TimePointLabel({
  item,
  style,
}: {
  item: RecordPhoto;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const { timePoint } = item.record;
  return (
    <PhotoLabel
      label={t(`terms.timePoint.${timePoint}`)}
      timePoint={timePoint}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '90%' },
});
