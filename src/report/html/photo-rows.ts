import { fitImageInFrame, getMarkerCircle } from '@/domain/image-geometry';
import type { Size } from '@/domain/photo';
import type { TimePoint } from '@/domain/time-point';
import { getCaptureSourceLabel, getCaptureTimeLabel, joinLabels } from '@/i18n/labels';

import {
  CONTENT_WIDTH_PT,
  CSS_LENGTH_SCALE,
  PHOTO_ROW_GAP_PT,
  TEXT_STYLES,
  toPercent,
} from '../layout/page-metrics';
import { createTextFragment, type Fragment } from '../layout/paginate';
import { estimateTextHeight } from '../layout/text-estimate';
import type { ImageRequest } from '../report-images';
import type { ReportPhoto } from '../report-model';

import { escapeHtml, renderText, type ReportLocale } from './markup';

/** In points. A page holds three rows of 4:3 photos, or two rows of upright ones, with their headings. */
export const CELL_SIZE: Size = { width: 247, height: 280 };
const CELL_GAP_PT = 16;
/** The whole page below the headings of a bill. */
const BILL_PAGE_SIZE: Size = { width: CONTENT_WIDTH_PT, height: 650 };
/** Keeps the text of a placeholder inside its frame. */
const MIN_FRAME_HEIGHT_PT = 40;

const MARKER_STROKE_PT = 2;
const MARKER_CASING_STROKE_PT = 4.5;

/** `timePoint` is printed in the caption where a row mixes time points. */
export function createPhotoCell(locale: ReportLocale, photo: ReportPhoto, timePoint?: TimePoint): Fragment {
  return createCell(locale, photo, { resolution: 'preview', maxSize: CELL_SIZE, timePoint });
}

/** Stands for the side of a comparison that has no photo. */
export function createAbsentPhotoCell(text: string, heightPt: number): Fragment {
  const size = { width: CELL_SIZE.width, height: Math.max(heightPt, MIN_FRAME_HEIGHT_PT) };
  return createTextFragment(renderPlaceholder('absent', text, size), size.height);
}

export function getPhotoCellHeight(photo: Size): number {
  return fitImageInFrame(photo, CELL_SIZE, 'contain').height;
}

/** Takes one or two cells. */
export function createPhotoRow(cells: readonly Fragment[]): Fragment {
  return createRow(cells, CELL_SIZE.width);
}

export function createBillPageRow(locale: ReportLocale, photo: ReportPhoto): Fragment {
  const cell = createCell(locale, photo, { resolution: 'full', maxSize: BILL_PAGE_SIZE });
  return createRow([cell], BILL_PAGE_SIZE.width);
}

function createRow(cells: readonly Fragment[], cellWidthPt: number): Fragment {
  const width = toPercent(cellWidthPt, CONTENT_WIDTH_PT);
  const gap = toPercent(CELL_GAP_PT, CONTENT_WIDTH_PT);
  return {
    heightPt: Math.max(...cells.map((cell) => cell.heightPt)) + PHOTO_ROW_GAP_PT * CSS_LENGTH_SCALE,
    images: cells.flatMap((cell) => cell.images),
    renderHtml(imageSources) {
      const cellsHtml = cells.map((cell, cellIndex) => {
        const style = `width:${width};margin-left:${cellIndex === 0 ? 0 : gap}`;
        return `<div class="photo-cell" style="${style}">${cell.renderHtml(imageSources)}</div>`;
      });
      return `<div class="photo-row">${cellsHtml.join('')}</div>`;
    },
  };
}

type CellOptions = { resolution: ImageRequest['resolution']; maxSize: Size; timePoint?: TimePoint };

function createCell(locale: ReportLocale, photo: ReportPhoto, options: CellOptions): Fragment {
  const { resolution, maxSize, timePoint } = options;
  const request: ImageRequest = { photoId: photo.id, fileUri: photo.fileUri, resolution };
  const size = fitImageInFrame(photo, maxSize, 'contain');
  // The placeholder is as tall as the photo, so the page layout does not depend on the files.
  const placeholderSize = { width: maxSize.width, height: Math.max(size.height, MIN_FRAME_HEIGHT_PT) };
  const caption = createCaption(locale, photo, timePoint, maxSize.width);
  const unreadableText = locale.t('terms.photoUnreadable');

  return {
    heightPt: placeholderSize.height + caption.heightPt,
    images: [request],
    renderHtml(imageSources) {
      const dataUri = imageSources.get(request);
      if (dataUri === undefined) {
        return renderPlaceholder('unreadable', unreadableText, placeholderSize) + caption.html;
      }
      // A print engine shows the alt text when it cannot decode a file that passed the JPEG check.
      const image = `<img src="${dataUri}" alt="${escapeHtml(unreadableText)}">`;
      const content = `${image}<div class="outline"></div>${renderMarkers(photo, size)}`;
      return renderFrame(content, size, maxSize.width) + caption.html;
    },
  };
}

function createCaption(
  { t, language }: ReportLocale,
  photo: ReportPhoto,
  timePoint: TimePoint | undefined,
  widthPt: number,
): { html: string; heightPt: number } {
  const label = timePoint === undefined ? photo.label : `${t(`terms.timePoint.${timePoint}`)} ${photo.label}`;
  const source = getCaptureSourceLabel(t, photo);
  const text = joinLabels(t, [getCaptureTimeLabel(t, photo.takenAt, language), source]);
  return {
    html: `<p class="caption">${renderText('b', timePoint ?? '', label)} ${escapeHtml(text)}</p>`,
    heightPt: estimateTextHeight(`${label}  ${text}`, TEXT_STYLES.caption, widthPt),
  };
}

function renderPlaceholder(variant: 'unreadable' | 'absent', text: string, size: Size): string {
  const content = `<div class="outline ${variant}">${renderText('p', 'secondary', text)}</div>`;
  return renderFrame(content, size, size.width);
}

/** A vertical padding in percent refers to the cell's width, so the frame has the same size in every engine. */
function renderFrame(content: string, size: Size, cellWidthPt: number): string {
  const style = `width:${toPercent(size.width, cellWidthPt)};padding-top:${toPercent(size.height, cellWidthPt)}`;
  return `<div class="frame" style="${style}">${content}</div>`;
}

/** The white casing keeps a marker visible on any photo, also in black and white. */
function renderMarkers(photo: ReportPhoto, size: Size): string {
  if (photo.markers.length === 0) return '';
  const circles = photo.markers.map((marker) => {
    const { cx, cy, r } = getMarkerCircle(marker, size);
    const geometry = `cx="${cx.toFixed(2)}" cy="${cy.toFixed(2)}" r="${r.toFixed(2)}"`;
    const casing = `<circle class="casing" ${geometry} stroke-width="${MARKER_CASING_STROKE_PT}"/>`;
    return `${casing}<circle ${geometry} stroke-width="${MARKER_STROKE_PT}"/>`;
  });
  return `<svg viewBox="0 0 ${size.width.toFixed(2)} ${size.height.toFixed(2)}">${circles.join('')}</svg>`;
}
