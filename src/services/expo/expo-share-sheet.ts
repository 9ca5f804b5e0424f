import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../share-sheet';

export const expoShareSheet: ShareSheet = {
  // iOS ignores `mimeType` and takes the type from the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
