import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/components/theme';
import { getSharedBounds, splitIntoPanes } from '@/domain/comparison-layout';
import type { Size } from '@/domain/photo';
import type { PhotoPair } from '@/domain/photo-comparison';
import { useMeasuredSize } from '@/features/photo-zoom/use-measured-size';
import type { Zoom } from '@/features/photo-zoom/use-zoom';
import { ZoomControls } from '@/features/photo-zoom/zoom-controls';

import { SideBySideView } from './side-by-side-view';
import { SliderView } from './slider-view';

export const COMPARISON_MODES = ['slider', 'sideBySide'] as const;
export type ComparisonMode = (typeof COMPARISON_MODES)[number];

const CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

type ComparisonStageProps = {
  pair: PhotoPair;
  mode: ComparisonMode;
  zoom: Zoom;
  shouldShowMarkers: boolean;
  /** Sits beside the zoom buttons until the pan buttons need the space. */
  children: ReactNode;
};

export function ComparisonStage(props: ComparisonStageProps): ReactElement {
  const { size, onLayout } = useMeasuredSize(props.zoom.resetZoom);
  return (
    <View testID="photo-stage" style={styles.stage} onLayout={onLayout}>
      {size && (
        <MeasuredStage
          {...props}
          photoAreaSize={{ width: size.width, height: size.height - CONTROLS_HEIGHT }}
        />
      )}
    </View>
  );
}

function MeasuredStage({
  pair,
  mode,
  zoom,
  shouldShowMarkers,
  children,
  photoAreaSize,
}: ComparisonStageProps & { photoAreaSize: Size }): ReactElement {
  const imageSizes = [pair.first.photo, pair.second.photo];
  const { direction, paneSize } = splitIntoPanes(imageSizes, photoAreaSize);
  const bounds = getSharedBounds(imageSizes, mode === 'slider' ? photoAreaSize : paneSize);
  const viewProps = { pair, zoom, bounds, shouldShowMarkers };
  return (
    <View style={styles.content}>
      {mode === 'slider' ? (
        <SliderView {...viewProps} />
      ) : (
        <SideBySideView {...viewProps} direction={direction} />
      )}
      <View style={styles.controls}>
        {!zoom.isZoomed && children}
        <ZoomControls zoom={zoom} bounds={bounds} style={styles.zoomControls} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  controls: {
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  zoomControls: { marginLeft: 'auto' },
});
