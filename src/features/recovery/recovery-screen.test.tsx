import { fireEvent, screen } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';

import type { Photo } from '@/domain/photo';
import { getPhotoFileName } from '@/domain/photo-file';

import type { FakeDevice } from '../../../test/fakes/fake-device';
import { createBackupFile } from '../../../test/helpers/backup';
import { addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { advanceTime, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createTenancy, getFirstPhoto } from '../../../test/helpers/tenancy';

// Outside the router, the provider renders nothing until its native view reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

let device: FakeDevice;
let backupFile: Uint8Array;
let newerPhoto: Photo;
let intactDatabaseFile: Uint8Array;
let filePathsAtLaunch: string[];

const listDocumentPaths = (): string[] =>
  device.fileStorage.listFilePaths(device.fileStorage.getDocumentUri(''));

beforeEach(async () => {
  const tenancy = await createTenancy();
  device = tenancy.device;
  backupFile = await createBackupFile(tenancy);
  newerPhoto = getFirstPhoto(addRecord(tenancy.services, tenancy.rooms.bath));
  intactDatabaseFile = device.fileStorage.readFile(device.databaseDriver.getFileUri());
  device.databaseDriver.damageFile();
  filePathsAtLaunch = listDocumentPaths();
  await renderApp({ device });
});

async function chooseBackup(bytes: Uint8Array): Promise<void> {
  device.documentPicker.queueFile({ bytes });
  fireEvent.press(screen.getByRole('button', { name: /^Restore from a backup/ }));
  await advanceTime(0);
}

test('a damaged database shows the recovery screen and no file is deleted', () => {
  expect(screen.getByText('Your records could not be opened')).toBeVisible();
  expect(listDocumentPaths()).toEqual(filePathsAtLaunch);
});

test('a retry that fails says so', async () => {
  await pressButton('Try again');

  expect(await screen.findByRole('alert')).toHaveTextContent('They still could not be opened.');
});

test('a retry that succeeds opens the Board', async () => {
  device.fileStorage.writeFile(device.databaseDriver.getFileUri(), intactDatabaseFile);

  await pressButton('Try again');

  expect(await screen.findByText('Test Flat')).toBeVisible();
});

test('the raw data can be saved', async () => {
  fireEvent.press(screen.getByRole('button', { name: /^Save the raw data/ }));

  expect(await screen.findByText('Raw data saved')).toBeVisible();
  expect(device.documentPicker.savedFiles).toHaveLength(1);
});

test('an invalid backup leaves the database in place', async () => {
  await chooseBackup(backupFile.slice(0, 500));

  expect(await screen.findByRole('alert')).toHaveTextContent('This is not a complete ZIP file');
  expect(listDocumentPaths()).toEqual(filePathsAtLaunch);
});

test('a valid backup that is not confirmed leaves the database in place', async () => {
  await chooseBackup(backupFile);

  await pressButton('Back');

  expect(screen.getByText('Your records could not be opened')).toBeVisible();
  expect(listDocumentPaths()).toEqual(filePathsAtLaunch);
});

test('a confirmed backup opens on the Board', async () => {
  await chooseBackup(backupFile);

  await pressButton('Restore this backup');
  await pressButton('Go to the Board');

  expect(await screen.findByText('Test Flat')).toBeVisible();
  expect(screen).toHavePathname('/');
});

test('after a recovery, the backup screen saves a photo that is newer than the restored backup', async () => {
  await chooseBackup(backupFile);
  await pressButton('Restore this backup');
  await screen.findByRole('button', { name: 'Go to the Board' });
  await restartApp(device, '/backup');

  await pressButton(/^Save the raw data/);
  await screen.findByText('Raw data saved');

  const entryPaths = device.documentPicker.savedFiles.flatMap(({ bytes }) => Object.keys(unzipSync(bytes)));
  expect(entryPaths).toContain(getPhotoFileName(newerPhoto.fileUri));
});
