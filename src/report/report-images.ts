import { ResultAsync } from 'neverthrow';

import { getPreviewUri } from '@/photos/photo-files';
import type { PhotoServices } from '@/photos/photo-services';
import { rebuildPreview } from '@/photos/rebuild-preview';
import type { FileStorage } from '@/services/file-storage';

import { ReportFailure } from './report-error';

export type ImageRequest = { photoId: string; fileUri: string; resolution: 'preview' | 'full' };

/** Data URIs. An unreadable photo has no entry. */
export type ImageSources = ReadonlyMap<ImageRequest, string>;

export type ImageServices = Pick<PhotoServices, 'fileStorage' | 'imageProcessor' | 'photoFileMutex'>;

// FF D8 FF in base64, and the last two bytes of a JPEG file.
const JPEG_START_BASE64 = '/9j/';
const JPEG_END_MARKER = '\xff\xd9';
const BASE64_TAIL_LENGTH = 8;

export async function loadImageSources(
  services: ImageServices,
  requests: readonly ImageRequest[],
): Promise<ImageSources> {
  const imageSources = new Map<ImageRequest, string>();
  for (const request of requests) {
    const base64 = await loadImage(services, request);
    if (base64 !== null) imageSources.set(request, `data:image/jpeg;base64,${base64}`);
  }
  return imageSources;
}

async function loadImage(
  services: ImageServices,
  { fileUri, resolution }: ImageRequest,
): Promise<string | null> {
  const { fileStorage } = services;
  const fullImageUri = fileStorage.getDocumentUri(fileUri);
  if ((fileStorage.getSizeBytes(fullImageUri) ?? 0) === 0) return null;
  const fullImage = resolution === 'full' ? await readJpeg(fileStorage, fullImageUri) : null;
  if (fullImage !== null) return fullImage;

  const previewUri = getPreviewUri(fileStorage, fileUri);
  const preview = await readJpeg(fileStorage, previewUri);
  if (preview !== null) return preview;

  const rebuild = await rebuildPreview(services, fileUri);
  if (rebuild.isOk()) return fileStorage.readBase64(previewUri);
  // A full disk says nothing about the photo, so the report must not mark it as unreadable.
  if (rebuild.error.type === 'storageFailed') throw new ReportFailure(rebuild.error);
  return null;
}

/** Returns base64, or null for a missing, truncated or non-JPEG file, which a print engine would not report. */
async function readJpeg(fileStorage: FileStorage, uri: string): Promise<string | null> {
  const base64 = await ResultAsync.fromThrowable(() => fileStorage.readBase64(uri))().unwrapOr('');
  const isComplete =
    base64.startsWith(JPEG_START_BASE64) && atob(base64.slice(-BASE64_TAIL_LENGTH)).endsWith(JPEG_END_MARKER);
  return isComplete ? base64 : null;
}
