import { listContents, unzip, zip, type ZipProgressEvent } from 'react-native-zip-archive';

import { expoArchiver } from './expo-archiver';

const mockProgressListeners = new Set<(event: ZipProgressEvent) => void>();

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
  subscribe(listener: (event: ZipProgressEvent) => void) {
    mockProgressListeners.add(listener);
    return { remove: () => mockProgressListeners.delete(listener) };
  },
}));

const options = { onProgress: jest.fn(), signal: new AbortController().signal };

beforeEach(() => jest.resetAllMocks());

test('createArchive stores the files uncompressed, by their decoded paths', async () => {
  await expoArchiver.createArchive(['file:///My%20App/a.jpg'], 'file:///My%20App/out.zip', options);
  expect(zip).toHaveBeenCalledWith(['/My App/a.jpg'], '/My App/out.zip', {
    compressionLevel: 0,
    signal: options.signal,
  });
});

test('createArchive reports progress per file, although Android reports 1 after each', async () => {
  jest.mocked(zip).mockImplementation(async (_source, filePath) => {
    for (const progress of [0, 1, 1, 1])
      mockProgressListeners.forEach((listener) => listener({ progress, filePath }));
    return filePath;
  });
  await expoArchiver.createArchive(['file:///a.jpg', 'file:///b.jpg'], 'file:///out.zip', options);
  expect(options.onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
});

test('createArchive unsubscribes after a failure', async () => {
  jest.mocked(zip).mockRejectedValue(new Error('Operation cancelled'));
  await expect(expoArchiver.createArchive(['file:///a.jpg'], 'file:///out.zip', options)).rejects.toThrow(
    'cancelled',
  );
  expect(mockProgressListeners.size).toBe(0);
});

test('listEntries reports the uncompressed size', async () => {
  const entry = {
    path: 'backup.json',
    size: 900,
    compressedSize: 90,
    isDirectory: false,
    isEncrypted: false,
  };
  jest.mocked(listContents).mockResolvedValue([entry]);
  expect(await expoArchiver.listEntries('file:///in.zip')).toEqual([
    { path: 'backup.json', sizeBytes: 900, isDirectory: false },
  ]);
});

test('extractEntries extracts only the given entries', async () => {
  await expoArchiver.extractEntries('file:///in.zip', ['backup.json'], 'file:///staging', options);
  expect(unzip).toHaveBeenCalledWith('/in.zip', '/staging', {
    entries: ['backup.json'],
    signal: options.signal,
  });
});

test('extractEntries accepts an empty list, which the library rejects', async () => {
  jest.mocked(unzip).mockRejectedValue(new Error('entries must be a non-empty array'));
  await expect(
    expoArchiver.extractEntries('file:///in.zip', [], 'file:///staging', options),
  ).resolves.toBeUndefined();
});
