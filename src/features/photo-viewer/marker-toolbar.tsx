import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ScreenFooter } from '@/components/screen-footer';
import { sizes } from '@/components/theme';
import { fitImageInFrame } from '@/domain/image-geometry';
import { moveMarker, resizeMarker } from '@/domain/marker-geometry';
import type { PhotoContent, PhotoMarker, Size } from '@/domain/photo';
import { getCenter, transformRectangle, type ZoomTransform } from '@/domain/zoom-transform';
import { DIRECTION_VECTORS, DIRECTIONS, type Direction } from '@/features/photo-zoom/directions';

import { toolbarStyles } from './toolbar-styles';
import type { MarkerEditor } from './use-marker-editor';

/** In viewport points, so that zooming in gives finer steps. */
const MOVE_STEP = 16;
const RESIZE_STEP = 6;

const MOVE_ICONS: Record<Direction, LucideIcon> = {
  left: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  right: ArrowRight,
};

type MarkerToolbarProps = {
  photo: PhotoContent;
  editor: MarkerEditor;
  viewportSize: Size;
  transform: ZoomTransform;
  onDone(): void;
};

/** The button alternative to tapping and dragging a marker. */
export function MarkerToolbar({
  photo,
  editor,
  viewportSize,
  transform,
  onDone,
}: MarkerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIndex } = editor;
  const zoomedRectangle = transformRectangle(fitImageInFrame(photo, viewportSize, 'contain'), transform);

  const adjustments = [
    ...DIRECTIONS.map((direction) => {
      const { x, y } = DIRECTION_VECTORS[direction];
      return {
        icon: MOVE_ICONS[direction],
        label: t(`photoViewer.moveMarker.${direction}`),
        adjustMarker: (marker: PhotoMarker) =>
          moveMarker(marker, { x: x * MOVE_STEP, y: y * MOVE_STEP }, zoomedRectangle),
      };
    }),
    {
      icon: Minimize2,
      label: t('photoViewer.shrinkMarker'),
      adjustMarker: (marker: PhotoMarker) => resizeMarker(marker, -RESIZE_STEP, zoomedRectangle),
    },
    {
      icon: Maximize2,
      label: t('photoViewer.enlargeMarker'),
      adjustMarker: (marker: PhotoMarker) => resizeMarker(marker, RESIZE_STEP, zoomedRectangle),
    },
  ];

  function adjustSelectedMarker(adjustMarker: (marker: PhotoMarker) => PhotoMarker): void {
    if (selectedIndex === null) return;
    const marker = photo.markers[selectedIndex];
    if (marker !== undefined) editor.replaceMarker(selectedIndex, adjustMarker(marker));
  }

  return (
    <ScreenFooter>
      <View style={[toolbarStyles.row, toolbarStyles.spacedRow]}>
        {adjustments.map(({ icon, label, adjustMarker }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            isDisabled={selectedIndex === null}
            onPress={() => adjustSelectedMarker(adjustMarker)}
          />
        ))}
      </View>
      <View style={toolbarStyles.row}>
        <IconButton
          icon={Trash}
          label={t('photoViewer.removeMarker')}
          color="danger"
          size={sizes.button}
          isDisabled={selectedIndex === null}
          onPress={() => selectedIndex !== null && editor.removeMarker(selectedIndex)}
        />
        <IconButton
          icon={Plus}
          label={t('photoViewer.addMarker')}
          size={sizes.button}
          onPress={() => editor.addMarker(getCenter(viewportSize), zoomedRectangle)}
        />
        <Button label={t('common.done')} onPress={onDone} style={toolbarStyles.fill} />
      </View>
    </ScreenFooter>
  );
}
