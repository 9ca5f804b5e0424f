import { expoFileStorage as storage } from './expo-file-storage';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/helpers/expo-file-system-mock'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

const fileUri = storage.getDocumentUri('a.txt');
const directoryUri = storage.getDocumentUri('parent/child');

test.each(['さくらハイツ 203.pdf', 'Flat [A] #2 100%?.pdf'])(
  'listDirectory returns the name %s unchanged',
  (name) => {
    storage.writeText(storage.getCacheUri(name), 'text');
    expect(storage.listDirectory(storage.getCacheUri(''))).toEqual([
      { name, uri: storage.getCacheUri(name), isDirectory: false },
    ]);
  },
);

test('listDirectory returns the URI of a directory without a trailing slash', () => {
  storage.createDirectory(directoryUri);
  expect(storage.listDirectory(storage.getDocumentUri('parent'))).toEqual([
    { name: 'child', uri: directoryUri, isDirectory: true },
  ]);
});

test('listDirectory returns no entries for a missing directory', () => {
  expect(storage.listDirectory(directoryUri)).toEqual([]);
});

test('createDirectory succeeds when the directory exists', () => {
  storage.createDirectory(directoryUri);
  expect(() => storage.createDirectory(directoryUri)).not.toThrow();
});

test('getSizeBytes returns null for a missing file', () => {
  expect(storage.getSizeBytes(fileUri)).toBeNull();
});

test('getAvailableBytes returns null when the system reports nothing', () => {
  expect(storage.getAvailableBytes()).toBeNull();
});

test('deleteFile removes the file', () => {
  storage.writeText(fileUri, 'text');
  storage.deleteFile(fileUri);
  expect(storage.exists(fileUri)).toBe(false);
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s treats a missing entry as deleted',
  (methodName) => {
    expect(() => storage[methodName](fileUri)).not.toThrow();
  },
);

test('appendBytes creates the file and then extends it', async () => {
  storage.appendBytes(fileUri, Uint8Array.of(1, 2));
  storage.appendBytes(fileUri, Uint8Array.of(3));
  expect([...(await storage.readBytes(fileUri))]).toEqual([1, 2, 3]);
});

test('calculateSha256 returns zero-padded lowercase hex', async () => {
  storage.writeText(fileUri, 'abc');
  expect(await storage.calculateSha256(fileUri)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test.each(['copyFile', 'moveFile'] as const)(
  '%s rejects instead of replacing the target',
  async (methodName) => {
    const sourceUri = storage.getCacheUri('source.txt');
    storage.writeText(sourceUri, 'new');
    storage.writeText(fileUri, 'old');
    await expect(storage[methodName](sourceUri, fileUri)).rejects.toThrow('EEXIST');
    expect(await storage.readText(fileUri)).toBe('old');
  },
);
