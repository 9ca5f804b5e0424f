import type { Size } from './photo';

export type JpegEncoding = { maxSidePx: number; quality: number };

export const FULL_IMAGE_ENCODING: JpegEncoding = { maxSidePx: 2400, quality: 0.8 };
export const PREVIEW_IMAGE_ENCODING: JpegEncoding = { maxSidePx: 1000, quality: 0.7 };

export const PHOTO_DIRECTORY = 'photos';
export const PREVIEW_DIRECTORY = 'previews';

export const PHOTO_FILE_URI_PATTERN = /^photos\/[0-9a-f]{64}\.jpg$/;

/** Files are named by content, so identical photos share one file. */
export function getPhotoFileUri(sha256: string): string {
  return `${PHOTO_DIRECTORY}/${sha256}.jpg`;
}

export function getPhotoFileName(fileUri: string): string {
  return fileUri.slice(fileUri.lastIndexOf('/') + 1);
}

export function getPreviewFileUri(fileUri: string): string {
  return `${PREVIEW_DIRECTORY}/${getPhotoFileName(fileUri)}`;
}

/** Scales both sides by one factor so that neither exceeds `maxSidePx`. Never enlarges. */
export function limitImageSize(size: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
