import type { DocumentPicker } from '@/services/document-picker';

import type { FakeFileStorage } from './fake-file-storage';
import { getFileName } from './memory-file-system';

/** `failing`: the pickers open, but copying the file fails. */
export const DOCUMENT_PICKER_MODES = ['normal', 'cancel', 'failing'] as const;

export type SavedFile = { fileName: string; bytes: Uint8Array };

/** `sizeBytes` overrides the size that the document provider reports. */
type ExternalFile = { bytes: Uint8Array; sizeBytes?: number | null };

export type FakeDocumentPicker = DocumentPicker & {
  mode: (typeof DOCUMENT_PICKER_MODES)[number];
  /** The content of the directory that the user picks. */
  savedFiles: SavedFile[];
  onSave: ((file: SavedFile) => void) | null;
  /** Sets the result of one later `pickFile` call. */
  queueFile(file: ExternalFile): void;
  /** Supplies the file when none is queued. The default cancels. */
  chooseFile(): Promise<ExternalFile | null>;
};

export function createFakeDocumentPicker(fileStorage: FakeFileStorage): FakeDocumentPicker {
  const queuedFiles: ExternalFile[] = [];

  function assertAccessible(): void {
    if (picker.mode === 'failing') throw new Error('The document provider refused access');
  }

  async function saveFile(sourceUri: string): Promise<void> {
    assertAccessible();
    const file = { fileName: getFileName(sourceUri), bytes: fileStorage.readFile(sourceUri) };
    if (picker.savedFiles.some(({ fileName }) => fileName === file.fileName)) {
      throw new Error(`EEXIST: ${file.fileName} already exists in the picked directory`);
    }
    picker.savedFiles.push(file);
    picker.onSave?.(file);
  }

  const picker: FakeDocumentPicker = {
    mode: 'normal',
    savedFiles: [],
    onSave: null,
    queueFile: (file) => void queuedFiles.push(file),
    chooseFile: async () => null,
    async pickFile() {
      const file = picker.mode === 'cancel' ? null : (queuedFiles.shift() ?? (await picker.chooseFile()));
      if (file === null) return null;
      return {
        sizeBytes: file.sizeBytes === undefined ? file.bytes.length : file.sizeBytes,
        async copyTo(targetUri) {
          assertAccessible();
          if (fileStorage.exists(targetUri)) throw new Error(`EEXIST: target ${targetUri} already exists`);
          fileStorage.appendBytes(targetUri, file.bytes);
        },
      };
    },
    pickDirectory: async () => (picker.mode === 'cancel' ? null : { saveFile }),
  };
  return picker;
}
