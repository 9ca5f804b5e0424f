import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ContentFit } from '@/domain/image-geometry';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { useServices } from '@/services/services-context';

import type { Shot } from './load-shots';

type ShotImageProps = { shot: Shot; contentFit: ContentFit; style: StyleProp<ViewStyle> };

/** Shows the raw file until the shot is imported. The image view downsamples it while decoding. */
export function ShotImage({ shot, contentFit, style }: ShotImageProps): ReactElement {
  const { fileStorage } = useServices();
  if (shot.status === 'imported') {
    return <PhotoImage photo={shot.photo} contentFit={contentFit} isCompact style={style} />;
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri: fileStorage.getImageSourceUri(fileStorage.getDocumentUri(shot.rawFileUri)) }}
        cachePolicy="none"
        contentFit={contentFit}
        accessible={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
