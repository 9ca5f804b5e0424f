import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PhotoLabel } from '@/components/photo-label';
import { spacing } from '@/components/theme';
import { fitImageInFrame } from '@/domain/image-geometry';
import { findMarkerIndexAt, isOnResizeHandle } from '@/domain/marker-geometry';
import type { PhotoContent, Size } from '@/domain/photo';
import { transformRectangle, type Point } from '@/domain/zoom-transform';
import { getPhotoDescription } from '@/features/photo-zoom/photo-description';
import type { Zoom } from '@/features/photo-zoom/use-zoom';
import { ZoomControls } from '@/features/photo-zoom/zoom-controls';
import { createZoomGesture } from '@/features/photo-zoom/zoom-gestures';
import { ZoomablePhoto } from '@/features/photo-zoom/zoomable-photo';
import { useLanguage } from '@/i18n/use-language';

import { EditableMarker } from './editable-marker';
import { createSwipeGesture, PhotoPages } from './photo-pages';
import type { MarkerEditor } from './use-marker-editor';
import type { Pager } from './use-pager';

type ViewerStageProps = {
  /** The current one of `photos`. */
  photo: PhotoContent;
  photos: readonly PhotoContent[];
  pager: Pager;
  zoom: Zoom;
  viewportSize: Size;
  /** Null unless markers are being edited. */
  markerEditor: MarkerEditor | null;
  areMarkersVisible: boolean;
  isUnreadable: boolean;
  onUnreadable(photoId: string): void;
};

/** The photos with their gestures. While markers are edited, a tap replaces the swipe and the double tap. */
export function ViewerStage({
  photo,
  photos,
  pager,
  zoom,
  viewportSize,
  markerEditor,
  areMarkersVisible,
  isUnreadable,
  onUnreadable,
}: ViewerStageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const imageRectangle = fitImageInFrame(photo, viewportSize, 'contain');
  const bounds = { viewportSize, contentSize: imageRectangle };

  function selectOrAddMarker(editor: MarkerEditor, point: Point): void {
    const zoomedRectangle = transformRectangle(imageRectangle, zoom.settledTransform);
    const markerIndex = findMarkerIndexAt(photo.markers, point, zoomedRectangle);
    if (markerIndex !== null) return editor.selectMarker(markerIndex);

    // A tap on the resize handle never becomes a drag, so it reaches this gesture.
    const selectedMarker = photo.markers.find((_, index) => index === editor.selectedIndex);
    if (selectedMarker && isOnResizeHandle(selectedMarker, point, zoomedRectangle)) return;
    editor.addMarker(point, zoomedRectangle);
  }

  const zoomGesture = createZoomGesture(
    zoom,
    bounds,
    markerEditor === null
      ? { unzoomedPan: createSwipeGesture(pager, viewportSize.width) }
      : { onSingleTap: (point) => selectOrAddMarker(markerEditor, point), isDoubleTapEnabled: false },
  );

  return (
    <>
      <GestureDetector gesture={zoomGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <PhotoPages
            photos={photos}
            pager={pager}
            pageWidth={viewportSize.width}
            renderPage={(pagePhoto) => (
              <ZoomablePhoto
                photo={pagePhoto}
                label={getPhotoDescription(t, t('photoViewer.title'), pagePhoto, language)}
                viewportSize={viewportSize}
                liveTransform={zoom.liveTransform}
                shouldShowMarkers={areMarkersVisible && markerEditor === null}
                onUnreadable={() => onUnreadable(pagePhoto.id)}
              />
            )}
          />
          {markerEditor &&
            photo.markers.map((marker, index) => (
              <EditableMarker
                key={index}
                marker={marker}
                imageRectangle={imageRectangle}
                liveTransform={zoom.liveTransform}
                markerNumber={index + 1}
                isSelected={index === markerEditor.selectedIndex}
                onSelect={() => markerEditor.selectMarker(index)}
                onChange={(changedMarker) => markerEditor.replaceMarker(index, changedMarker)}
              />
            ))}
        </View>
      </GestureDetector>
      {markerEditor && (
        <PhotoLabel
          label={t(markerEditor.selectedIndex === null ? 'photoViewer.tapHint' : 'photoViewer.dragHint')}
          style={styles.hint}
        />
      )}
      {!isUnreadable && <ZoomControls zoom={zoom} bounds={bounds} style={styles.zoomControls} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: spacing.sm, alignSelf: 'center', maxWidth: '92%' },
  zoomControls: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
