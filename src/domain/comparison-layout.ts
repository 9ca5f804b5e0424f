import { fitImageInFrame } from './image-geometry';
import type { Size } from './photo';
import type { ZoomBounds } from './zoom-transform';

export const PANE_GAP = 4;

/** A panorama alone would leave too little height for the labels, the divider and a pinch. */
const MIN_VIEWPORT_HEIGHT = 200;

export type PaneDirection = 'row' | 'column';

/** Returns a viewport within `availableSize` in which each image is shown whole and as large as possible. */
export function getSharedBounds(imageSizes: readonly Size[], availableSize: Size): ZoomBounds {
  const fittedSizes = imageSizes.map((imageSize) => fitImageInFrame(imageSize, availableSize, 'contain'));
  const contentSize = {
    width: Math.max(...fittedSizes.map(({ width }) => width)),
    height: Math.max(...fittedSizes.map(({ height }) => height)),
  };
  const height = Math.min(availableSize.height, Math.max(contentSize.height, MIN_VIEWPORT_HEIGHT));
  return { contentSize, viewportSize: { width: availableSize.width, height } };
}

/** Splits `stageSize` into two equal panes, in the direction that shows the images larger. */
export function splitIntoPanes(
  imageSizes: readonly Size[],
  stageSize: Size,
): { direction: PaneDirection; paneSize: Size } {
  const rowPaneSize = { width: (stageSize.width - PANE_GAP) / 2, height: stageSize.height };
  const columnPaneSize = { width: stageSize.width, height: (stageSize.height - PANE_GAP) / 2 };
  const getImageArea = (paneSize: Size): number =>
    imageSizes
      .map((imageSize) => fitImageInFrame(imageSize, paneSize, 'contain'))
      .reduce((sum, { width, height }) => sum + width * height, 0);
  return getImageArea(rowPaneSize) >= getImageArea(columnPaneSize)
    ? { direction: 'row', paneSize: rowPaneSize }
    : { direction: 'column', paneSize: columnPaneSize };
}
