import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useAndroidBackHandler } from '@/components/use-android-back-handler';
import { useAnnouncement } from '@/components/use-announcement';
import { listViewerPhotos, type ViewerPhoto } from '@/database/viewer-photos';
import type { PhotoContent } from '@/domain/photo';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { useZoom, type Zoom } from '@/features/photo-zoom/use-zoom';
import { useMeasuredSize } from '@/features/photo-zoom/use-measured-size';
import { getRecordTitle, getRoomName, joinLabels } from '@/i18n/labels';

import { MarkerToolbar } from './marker-toolbar';
import { PhotoToolbar } from './photo-toolbar';
import { SharePhotoButton } from './share-photo-button';
import { useMarkerEditor } from './use-marker-editor';
import { usePager, type Pager } from './use-pager';
import { ViewerStage } from './viewer-stage';

export function PhotoViewerScreen(): ReactElement {
  const { photoIds = '', photoId } = useLocalSearchParams<{ photoIds?: string; photoId?: string }>();
  const items = useDatabaseQuery(['viewerPhotos', photoIds], ({ database }) =>
    listViewerPhotos(database, photoIds.split(',')),
  );
  const zoom = useZoom();
  const initialIndex = Math.max(
    0,
    items.findIndex(({ photo }) => photo.id === photoId),
  );
  const pager = usePager(initialIndex, items.length, zoom.resetZoom);
  const item = items[pager.pageIndex];
  if (item === undefined) return <NotFoundScreen />;
  return <PhotoViewer item={item} photos={items.map(({ photo }) => photo)} pager={pager} zoom={zoom} />;
}

type PhotoViewerProps = { item: ViewerPhoto; photos: PhotoContent[]; pager: Pager; zoom: Zoom };

function PhotoViewer({ item, photos, pager, zoom }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { photo, owner } = item;
  const { size: viewportSize, onLayout } = useMeasuredSize(zoom.resetZoom);
  const markerEditor = useMarkerEditor(photo);
  const [isEditing, setIsEditing] = useState(false);
  const [areMarkersVisible, setAreMarkersVisible] = useState(true);
  const [unreadablePhotoIds, setUnreadablePhotoIds] = useState<readonly string[]>([]);
  const isUnreadable = unreadablePhotoIds.includes(photo.id);

  const title = owner === null ? t('photoViewer.title') : getRecordTitle(t, owner.record);
  const position =
    photos.length > 1
      ? t('photoViewer.position', { number: pager.pageIndex + 1, total: photos.length })
      : null;
  useAnnouncement(position);

  function startEditing(): void {
    setAreMarkersVisible(true);
    markerEditor.selectMarker(photo.markers.length > 0 ? photo.markers.length - 1 : null);
    setIsEditing(true);
  }

  useAndroidBackHandler(isEditing, () => setIsEditing(false));

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={joinLabels(t, [position, owner && getRoomName(t, owner.room)])}
        exitType="close"
      >
        <SharePhotoButton item={item} isDisabled={isUnreadable} />
      </ScreenHeader>
      <View testID="photo-stage" style={styles.stage} onLayout={onLayout}>
        {viewportSize && (
          <ViewerStage
            photo={photo}
            photos={photos}
            pager={pager}
            zoom={zoom}
            viewportSize={viewportSize}
            markerEditor={isEditing ? markerEditor : null}
            areMarkersVisible={areMarkersVisible}
            isUnreadable={isUnreadable}
            onUnreadable={(photoId) => setUnreadablePhotoIds((photoIds) => [...photoIds, photoId])}
          />
        )}
      </View>
      {isEditing && viewportSize ? (
        <MarkerToolbar
          photo={photo}
          editor={markerEditor}
          viewportSize={viewportSize}
          transform={zoom.settledTransform}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <PhotoToolbar
          photo={photo}
          pager={pager}
          isUnreadable={isUnreadable}
          areMarkersVisible={areMarkersVisible}
          onMarkerVisibilityChange={setAreMarkersVisible}
          onEditMarkers={startEditing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
