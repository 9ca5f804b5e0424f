import { Directory, File, Paths } from '../../../test/helpers/expo-file-system-mock';
import { expoDocumentPicker } from './expo-document-picker';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/helpers/expo-file-system-mock'));

const source = new File(`${Paths.cache.uri}backup.zip`);
const target = new File(`${Paths.document.uri}backup.zip`);

beforeEach(() => {
  source.write('archive');
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: source });
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);
});

test('pickFile returns null on cancellation', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await expoDocumentPicker.pickFile()).toBeNull();
});

test('pickFile returns a document that can be copied into the app', async () => {
  const document = await expoDocumentPicker.pickFile();
  await document?.copyTo(target.uri);
  expect(await target.text()).toBe('archive');
});

test('pickFile reports a size of 0 as unknown', async () => {
  source.write('');
  expect(await expoDocumentPicker.pickFile()).toMatchObject({ sizeBytes: null });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'pickDirectory returns null on %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await expoDocumentPicker.pickDirectory()).toBeNull();
  },
);

test('pickDirectory rejects on any other error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('File picking is already in progress'));
  await expect(expoDocumentPicker.pickDirectory()).rejects.toThrow('in progress');
});

test('saveFile copies the file under its own name', async () => {
  const directory = await expoDocumentPicker.pickDirectory();
  await directory?.saveFile(source.uri);
  expect(await target.text()).toBe('archive');
});

test('saveFile rejects when the copy is truncated', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => target.write('arch'));
  const directory = await expoDocumentPicker.pickDirectory();
  await expect(directory?.saveFile(source.uri)).rejects.toThrow('no new file of 7 bytes');
});

test('saveFile does not mistake an older file of the same size for the copy', async () => {
  target.write('earlier');
  jest.spyOn(File.prototype, 'copy').mockResolvedValueOnce();
  const directory = await expoDocumentPicker.pickDirectory();
  await expect(directory?.saveFile(source.uri)).rejects.toThrow('no new file');
});
