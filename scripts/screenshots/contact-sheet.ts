import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const GAP_PX = 12;
const LABEL_HEIGHT_PX = 28;

export type Tile = { label: string; filePath: string };

/** Writes `tiles` in labelled rows, at one pixel per point. `scale` is the screenshots' pixels per point. */
export async function writeContactSheet(
  sheetPath: string,
  tiles: Tile[],
  { columnCount, scale }: { columnCount: number; scale: number },
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  const sheetSize = { width: 0, height: GAP_PX };
  let left = GAP_PX;
  let top = GAP_PX;

  for (const [index, { label, filePath }] of tiles.entries()) {
    if (index % columnCount === 0) [left, top] = [GAP_PX, sheetSize.height];
    const metadata = await sharp(filePath).metadata();
    const [width, height] = [Math.round(metadata.width / scale), Math.round(metadata.height / scale)];
    overlays.push(
      { input: drawLabel(label, width), left, top },
      { input: await sharp(filePath).resize(width, height).toBuffer(), left, top: top + LABEL_HEIGHT_PX },
    );
    left += width + GAP_PX;
    sheetSize.width = Math.max(sheetSize.width, left);
    sheetSize.height = Math.max(sheetSize.height, top + LABEL_HEIGHT_PX + height + GAP_PX);
  }

  await mkdir(path.dirname(sheetPath), { recursive: true });
  await sharp({ create: { ...sheetSize, channels: 3, background: '#6b7078' } })
    .composite(overlays)
    .jpeg({ quality: 90 })
    .toFile(sheetPath);
}

function drawLabel(label: string, width: number): Buffer {
  const text = `<text y="19" font-family="sans-serif" font-size="18" fill="white">${label.replace(/[<&]/g, ' ')}</text>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT_PX}">${text}</svg>`,
  );
}
