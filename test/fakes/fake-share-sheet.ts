import type { SharedFileType, ShareSheet } from '@/services/share-sheet';

import type { FakeFileStorage } from './fake-file-storage';
import { getFileName } from './memory-file-system';

export const SHARE_SHEET_MODES = ['normal', 'failing', 'staysOpen'] as const;

export type SharedFile = { uri: string; fileName: string; mimeType: SharedFileType; bytes: Uint8Array };

export type FakeShareSheet = ShareSheet & {
  /** `staysOpen` keeps each call pending until `close`. */
  mode: (typeof SHARE_SHEET_MODES)[number];
  isOpen: boolean;
  sharedFiles: SharedFile[];
  onShare: ((file: SharedFile) => void) | null;
  /** Completes or cancels the open sheet; the app cannot tell which. */
  close(): void;
};

export function createFakeShareSheet(fileStorage: FakeFileStorage): FakeShareSheet {
  let resolveOpenCall = (): void => {};

  const shareSheet: FakeShareSheet = {
    mode: 'normal',
    isOpen: false,
    sharedFiles: [],
    onShare: null,
    async shareFile(uri, mimeType) {
      if (shareSheet.isOpen) throw new Error('shareFile was called while another call is open');
      if (shareSheet.mode === 'failing') throw new Error(`File ${uri} could not be shared`);
      const file = { uri, fileName: getFileName(uri), mimeType, bytes: fileStorage.readFile(uri) };
      shareSheet.sharedFiles.push(file);
      shareSheet.onShare?.(file);

      shareSheet.isOpen = true;
      await new Promise<void>((resolve) => {
        resolveOpenCall = resolve;
        if (shareSheet.mode !== 'staysOpen') resolve();
      });
      shareSheet.isOpen = false;
    },
    close: () => resolveOpenCall(),
  };
  return shareSheet;
}
