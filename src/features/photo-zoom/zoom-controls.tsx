import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { radius, useColors } from '@/components/theme';
import {
  getCenter,
  MAX_ZOOM_SCALE,
  panTransform,
  scaleTransform,
  type ZoomBounds,
} from '@/domain/zoom-transform';

import { DIRECTION_VECTORS, DIRECTIONS, type Direction } from './directions';
import type { Zoom } from './use-zoom';

const ZOOM_STEP_FACTOR = 2;
/** A fraction of the viewport. */
const PAN_STEP = 0.4;

const PAN_ICONS: Record<Direction, LucideIcon> = {
  left: ChevronLeft,
  up: ChevronUp,
  down: ChevronDown,
  right: ChevronRight,
};

type ZoomControlsProps = { zoom: Zoom; bounds: ZoomBounds; style?: StyleProp<ViewStyle> };

/** The button alternative to pinch and pan. The pan buttons appear once the photo is zoomed. */
export function ZoomControls({ zoom, bounds, style }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { settledTransform, isZoomed, animateTransform } = zoom;

  function scaleZoom(factor: number): void {
    animateTransform(scaleTransform(settledTransform, factor, getCenter(bounds.viewportSize), bounds));
  }

  function revealDirection(direction: Direction): void {
    const { x, y } = DIRECTION_VECTORS[direction];
    const { width, height } = bounds.viewportSize;
    animateTransform(
      panTransform(settledTransform, { x: -x * width * PAN_STEP, y: -y * height * PAN_STEP }, bounds),
    );
  }

  return (
    <View style={[styles.pill, { backgroundColor: colors.surface }, style]}>
      {isZoomed &&
        DIRECTIONS.map((direction) => (
          <IconButton
            key={direction}
            icon={PAN_ICONS[direction]}
            label={t(`photoViewer.pan.${direction}`)}
            background="transparent"
            onPress={() => revealDirection(direction)}
          />
        ))}
      <IconButton
        icon={ZoomOut}
        label={t('photoViewer.zoomOut')}
        background="transparent"
        isDisabled={!isZoomed}
        onPress={() => scaleZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon={ZoomIn}
        label={t('photoViewer.zoomIn')}
        background="transparent"
        isDisabled={settledTransform.scale >= MAX_ZOOM_SCALE}
        onPress={() => scaleZoom(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pill: { flexDirection: 'row', borderRadius: radius.round } });
