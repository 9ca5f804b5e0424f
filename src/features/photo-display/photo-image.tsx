import { Image } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MarkerOverlay } from '@/components/marker-overlay';
import { useColors } from '@/components/theme';
import type { ContentFit } from '@/domain/image-geometry';
import type { PhotoContent } from '@/domain/photo';

import { UnreadablePhoto } from './unreadable-photo';
import { usePhotoSource, type PhotoResolution } from './use-photo-source';

export type DisplayedPhoto = Pick<PhotoContent, 'fileUri' | 'width' | 'height' | 'markers'>;

type PhotoImageProps = {
  photo: DisplayedPhoto;
  /** Lists use the default, `preview`. */
  resolution?: PhotoResolution;
  contentFit?: ContentFit;
  shouldShowMarkers?: boolean;
  /** For tiles under about 80 pt: an unreadable photo shows only its icon. */
  isCompact?: boolean;
  /** Drawn over the image or the unreadable tile, for a control that differs between the two. */
  renderControl?(isUnreadable: boolean): ReactNode;
  /** Called when the file turns out to be missing or undecodable. */
  onUnreadable?(): void;
  /** Gives the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
};

/** A stored photo with its markers, or the unreadable tile. The control around it carries the label. */
export function PhotoImage({ style, contentFit = 'cover', ...layerProps }: PhotoImageProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, contentFit === 'cover' && { backgroundColor: colors.muted }, style]}>
      <PhotoLayers key={layerProps.photo.fileUri} contentFit={contentFit} {...layerProps} />
    </View>
  );
}

function PhotoLayers({
  photo,
  resolution = 'preview',
  contentFit,
  shouldShowMarkers = true,
  isCompact,
  renderControl,
  onUnreadable,
}: PhotoImageProps & { contentFit: ContentFit }): ReactElement | null {
  const source = usePhotoSource(photo.fileUri, resolution);
  const reportUnreadable = useEffectEvent(() => onUnreadable?.());
  useEffect(() => {
    if (source.status === 'unreadable') reportUnreadable();
  }, [source.status]);

  if (source.status === 'loading') return null;
  if (source.status === 'unreadable') {
    return (
      <>
        <UnreadablePhoto isCompact={isCompact} />
        {renderControl?.(true)}
      </>
    );
  }
  return (
    <>
      <Image
        testID="photo-image"
        source={{ uri: source.uri }}
        recyclingKey={source.uri}
        cachePolicy="memory"
        contentFit={contentFit}
        // A full-size photo is zoomed, so it must not be downscaled to the size of the view.
        allowDownscaling={resolution === 'preview'}
        accessible={false}
        accessibilityLabel=""
        onError={source.onError}
        style={styles.image}
      />
      {shouldShowMarkers && photo.markers.length > 0 && (
        <MarkerOverlay markers={photo.markers} imageSize={photo} contentFit={contentFit} />
      )}
      {renderControl?.(false)}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
