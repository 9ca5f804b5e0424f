import { Directory, File } from 'expo-file-system';

import type { DocumentPicker } from '../document-picker';
import { getErrorCode } from './error-code';

const IOS_CANCELLATION_CODE = 'ERR_FILE_PICKING_CANCELLED';
const ANDROID_CANCELLATION_CODE = 'ERR_PICKER_CANCELLED';

export const expoDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Providers label a ZIP with several MIME types, so a filter would hide valid backups.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (file === null) return null;
    return {
      // An Android provider that does not know the size reports 0.
      sizeBytes: file.size > 0 ? file.size : null,
      copyTo: async (targetUri) => file.copy(new File(targetUri)),
    };
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { saveFile: (sourceUri) => copyAndVerifyFile(sourceUri, directory) };
    } catch (error) {
      const code = getErrorCode(error);
      if (code === IOS_CANCELLATION_CODE || code === ANDROID_CANCELLATION_CODE) return null;
      throw error;
    }
  },
};

/** `copy` returns nothing and a `content://` URI need not hold the file name, so the copy is found by listing. */
async function copyAndVerifyFile(sourceUri: string, directory: Directory): Promise<void> {
  const source = new File(sourceUri);
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  await source.copy(directory);

  const hasCompleteCopy = directory
    .list()
    .some((entry) => entry instanceof File && !previousUris.has(entry.uri) && entry.size === source.size);
  if (!hasCompleteCopy)
    throw new Error(`${directory.uri} lists no new file of ${source.size} bytes after the copy`);
}
