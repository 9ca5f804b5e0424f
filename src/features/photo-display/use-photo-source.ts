import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from '@/features/data/use-database-query';
import { getPhotoFileStatus, getPreviewUri } from '@/photos/photo-files';
import { rebuildPreview } from '@/photos/rebuild-preview';
import { useServices } from '@/services/services-context';

export type PhotoResolution = 'preview' | 'full';

export type PhotoSource =
  { status: 'ready'; uri: string; onError(): void } | { status: 'loading' } | { status: 'unreadable' };

/**
 * Resolves a stored photo for an image view. A preview that is missing, or that fails to load, is rebuilt once.
 * The state belongs to one `fileUri`: key the calling component by it.
 */
export function usePhotoSource(fileUri: string, resolution: PhotoResolution): PhotoSource {
  const services = useServices();
  const { fileStorage } = services;
  // An image view can serve a deleted file from its cache without an error, so existence is checked too.
  const fileStatus = useDatabaseQuery(['photoFileStatus', fileUri], () =>
    getPhotoFileStatus(fileStorage, fileUri),
  );
  const [errorCount, setErrorCount] = useState(0);

  const isPreview = resolution === 'preview';
  const needsRebuild =
    isPreview && fileStatus !== 'missing' && (fileStatus === 'previewMissing' || errorCount > 0);
  const { data: isRebuilt } = useQuery({
    queryKey: ['previewRebuild', fileUri],
    queryFn: async () => (await rebuildPreview(services, fileUri)).isOk(),
    enabled: needsRebuild,
  });

  if (fileStatus === 'missing' || errorCount > (isPreview ? 1 : 0)) return { status: 'unreadable' };
  if (needsRebuild && isRebuilt !== true)
    return { status: isRebuilt === undefined ? 'loading' : 'unreadable' };

  const uri = isPreview ? getPreviewUri(fileStorage, fileUri) : fileStorage.getDocumentUri(fileUri);
  // After a rebuild no fallback remains, so the next error is final.
  const onError = (): void => setErrorCount(isRebuilt ? 2 : errorCount + 1);
  return { status: 'ready', uri: fileStorage.getImageSourceUri(uri), onError };
}
