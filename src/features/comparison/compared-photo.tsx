import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoLabel } from '@/components/photo-label';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { clamp } from '@/domain/clamp';
import { fitImageInFrame } from '@/domain/image-geometry';
import type { Size } from '@/domain/photo';
import type { PhotoPair, RecordPhoto } from '@/domain/photo-comparison';
import type { ZoomBounds } from '@/domain/zoom-transform';
import { getPhotoDescription } from '@/features/photo-zoom/photo-description';
import type { Zoom } from '@/features/photo-zoom/use-zoom';
import { ZoomablePhoto } from '@/features/photo-zoom/zoomable-photo';
import { useLanguage } from '@/i18n/use-language';

/** The width that the label needs at the regular text size. It overhangs a photo that is too narrow for it. */
const LABEL_WIDTH = 140;

/** The props of both layouts. `bounds` describes one viewport, which both photos fit and `zoom` applies to. */
export type PairViewProps = { pair: PhotoPair; zoom: Zoom; bounds: ZoomBounds; shouldShowMarkers: boolean };

type ComparedPhotoProps = {
  item: RecordPhoto;
  zoom: Zoom;
  viewportSize: Size;
  shouldShowMarkers: boolean;
  /** Under a slider, the half that starts uncovered. It holds the label, and the message of an unreadable photo. */
  visibleHalf?: 'left' | 'right';
};

export function ComparedPhoto({
  item: { record, photo },
  zoom,
  viewportSize,
  shouldShowMarkers,
  visibleHalf,
}: ComparedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const timePointName = t(`terms.timePoint.${record.timePoint}`);
  const halfWidth = viewportSize.width / 2;
  const photoMargin = fitImageInFrame(photo, viewportSize, 'contain').x;
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const visibleWidth = visibleHalf ? halfWidth : viewportSize.width;
  const labelInset = spacing.sm + clamp(visibleWidth - labelWidth, 0, photoMargin);
  return (
    <View style={viewportSize}>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        label={getPhotoDescription(t, timePointName, photo, language)}
        viewportSize={viewportSize}
        liveTransform={zoom.liveTransform}
        shouldShowMarkers={shouldShowMarkers}
        unreadableStyle={
          visibleHalf && { width: halfWidth, marginLeft: visibleHalf === 'left' ? 0 : halfWidth }
        }
      />
      <PhotoLabel
        label={timePointName}
        timePoint={record.timePoint}
        style={[styles.label, { [visibleHalf ?? 'left']: labelInset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', top: spacing.sm, maxWidth: '90%' } });
