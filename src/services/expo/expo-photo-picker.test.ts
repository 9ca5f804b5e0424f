import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { err, ok } from 'neverthrow';

import { expoPhotoPicker } from './expo-photo-picker';

// The mock has no permission functions, so requesting a permission would fail every test.
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const URI = 'file:///cache/ImagePicker/1.heic';

function createResult(exif: Record<string, unknown> | null): ImagePickerResult {
  return { canceled: false, assets: [{ uri: URI, width: 4032, height: 3024, exif }] };
}

test.each([
  {
    source: 'iOS, with an offset and GPS tags',
    exif: { DateTimeOriginal: '2023:03:28 10:42:00', OffsetTimeOriginal: '+09:00', GPSLatitude: 35.68 },
    expectedCaptureTime: { takenAt: '2023-03-28T10:42:00', utcOffsetMinutes: 540 },
  },
  {
    source: 'Android, which omits the offset',
    exif: { DateTimeOriginal: '2023:03:28 10:42:00', Orientation: 6 },
    expectedCaptureTime: { takenAt: '2023-03-28T10:42:00', utcOffsetMinutes: null },
  },
  { source: 'a file with no EXIF', exif: null, expectedCaptureTime: null },
])('pickPhotos keeps only the capture time from $source', async ({ exif, expectedCaptureTime }) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult(exif));
  expect(await expoPhotoPicker.pickPhotos(20)).toEqual(
    ok([
      {
        uri: URI,
        fileName: null,
        reportedSize: { width: 4032, height: 3024 },
        captureTime: expectedCaptureTime,
      },
    ]),
  );
});

test('pickPhotos requests the original files with their EXIF', async () => {
  await expoPhotoPicker.pickPhotos(7);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, exif: true, allowsMultipleSelection: true, selectionLimit: 7 }),
  );
});

test('pickPhotos returns no photos on cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoPicker.pickPhotos(20)).toEqual(ok([]));
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'permissionDenied'],
  ['ERR_FAILED_TO_READ_IMAGE', 'pickerFailed'],
])('pickPhotos maps the error code %s to %s', async (code, expectedType) => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await expoPhotoPicker.pickPhotos(20)).toEqual(err(expect.objectContaining({ type: expectedType })));
});

test('takePendingPhotos returns the selection of a destroyed activity', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(createResult(null));
  expect(await expoPhotoPicker.takePendingPhotos()).toMatchObject([{ uri: URI }]);
});

test.each([
  { outcome: 'no result', getResult: async () => null },
  { outcome: 'an error result', getResult: async () => ({ code: 'ERR_UNEXPECTED', message: 'Unexpected' }) },
  { outcome: 'a rejection', getResult: () => Promise.reject(new Error('Failed to read the file')) },
])('takePendingPhotos returns no photos for $outcome', async ({ getResult }) => {
  jest.mocked(getPendingResultAsync).mockImplementation(getResult);
  expect(await expoPhotoPicker.takePendingPhotos()).toEqual([]);
});
