import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../file-storage';

export const expoFileStorage: FileStorage = {
  getDocumentUri: (relativePath) => resolveUri(Paths.document, relativePath),
  getCacheUri: (relativePath) => resolveUri(Paths.cache, relativePath),
  getImageSourceUri: (uri) => uri,

  exists: (uri) => new File(uri).exists,
  getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  // iOS can return null, despite the declared type.
  getAvailableBytes: () => Paths.availableDiskSpace ?? null,

  createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
  listDirectory(uri) {
    const directory = new Directory(uri);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({
      name: entry.name,
      uri: entry.uri.replace(/\/$/, ''),
      isDirectory: entry instanceof Directory,
    }));
  },
  deleteDirectory: (uri) => deleteIfExists(new Directory(uri)),

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  readText: async (uri) => new File(uri).text(),
  async calculateSha256(uri) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes());
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  writeText: (uri, text) => new File(uri).write(text),
  // `write` with `append` calls an iOS API that raises an Objective-C exception on a full disk. A handle throws.
  appendBytes(uri, bytes) {
    const file = new File(uri);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
  deleteFile: (uri) => deleteIfExists(new File(uri)),
};

/** `Paths.join` leaves `[` and `]` unencoded, which Android's `URI.create` rejects, so segments are encoded here. */
function resolveUri(baseDirectory: Directory, relativePath: string): string {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${baseDirectory.uri.replace(/\/$/, '')}/${encodedPath}`;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
