import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_ARCHIVE_BYTES } from '@/backup/limits';
import { parseManifest } from '@/backup/manifest';
import { getBillDraftKey } from '@/domain/draft-key';
import { storeDraft } from '@/features/drafts/draft-storage';

import { createBackupFile, readEntryText } from '../../../test/helpers/backup';
import { addRecord, addResidence } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { addDraftPhotos } from '../../../test/helpers/draft-photos';
import { listCacheFiles } from '../../../test/helpers/files';
import { advanceTime, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createTenancy, type Tenancy } from '../../../test/helpers/tenancy';

let tenancy: Tenancy;

beforeEach(async () => {
  tenancy = await createTenancy();
});

async function openBackupScreen(): Promise<void> {
  await renderApp({ device: tenancy.device, url: '/settings' });
  fireEvent.press(await screen.findByRole('button', { name: /^Save a backup/ }));
  await screen.findByText('Good to know');
}

async function startSlowBackup(): Promise<void> {
  tenancy.device.archiver.delayPerEntryMs = 1000;
  await openBackupScreen();
  await pressButton('Choose where to save');
  await screen.findByRole('progressbar', { name: 'Making the file' });
}

describe('saving', () => {
  test('a saved backup is confirmed, and Settings shows nothing new', async () => {
    await openBackupScreen();

    await pressButton('Choose where to save');
    expect(await screen.findByText('Backup saved')).toBeVisible();
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Save a backup, Last saved [^,]+$/ })).toBeVisible();
  });

  test('a double tap saves one file', async () => {
    await openBackupScreen();
    const button = screen.getByRole('button', { name: 'Choose where to save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Backup saved');

    expect(tenancy.device.documentPicker.savedFiles).toHaveLength(1);
  });

  test('a missing photo is reported with the saved backup', async () => {
    const { fileStorage } = tenancy.device;
    fileStorage.deleteFile(fileStorage.getDocumentUri(tenancy.moveInPhoto.fileUri));
    await openBackupScreen();

    await pressButton('Choose where to save');

    expect(await screen.findByText('1 photo could not be included')).toBeVisible();
  });

  test('a location that refuses the file is named as the cause', async () => {
    tenancy.device.documentPicker.mode = 'failing';
    await openBackupScreen();

    await pressButton('Choose where to save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Could not save to that location');
  });

  test('Cancel returns to the buttons with no error and no file', async () => {
    await startSlowBackup();

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Choose where to save' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(tenancy.device.documentPicker.savedFiles).toEqual([]);
  });

  test('leaving the screen cancels the backup and releases the wake lock', async () => {
    await startSlowBackup();

    await pressButton('Back');
    await advanceTime(20_000);

    expect(tenancy.device.documentPicker.savedFiles).toEqual([]);
    expect(tenancy.device.system.wakeLockCount).toBe(0);
  });

  test('the next launch deletes the files of a backup that was killed', async () => {
    await startSlowBackup();
    expect(listCacheFiles(tenancy.device)).not.toEqual([]);

    await restartApp(tenancy.device);

    expect(listCacheFiles(tenancy.device)).toEqual([]);
  });

  test('a single residence past the size limit is refused, with the way to split it', async () => {
    jest.spyOn(tenancy.device.fileStorage, 'getSizeBytes').mockReturnValue(MAX_ARCHIVE_BYTES);
    await openBackupScreen();

    await pressButton('Choose where to save');

    expect(await screen.findByText(/^Move some records to a new residence/)).toBeVisible();
  });

  test('past the size limit, one residence is saved at a time', async () => {
    const { device, services } = tenancy;
    addRecord(services, addResidence(services, { name: 'Second Flat' }).rooms.bath);
    const { getSizeBytes } = device.fileStorage;
    jest
      .spyOn(device.fileStorage, 'getSizeBytes')
      .mockImplementation((uri) => (uri.includes('/photos/') ? 0.4 * MAX_ARCHIVE_BYTES : getSizeBytes(uri)));
    await openBackupScreen();

    fireEvent.press(screen.getByRole('radio', { name: /^Second Flat/ }));
    await pressButton('Choose where to save');
    await screen.findByText('Backup saved');

    const manifests = device.documentPicker.savedFiles.map(({ bytes }) =>
      parseManifest(readEntryText(bytes, 'backup.json'))._unsafeUnwrap(),
    );
    expect(manifests).toMatchObject([{ residences: [{ name: 'Second Flat' }] }]);
  });
});

test('photos in a draft are named as not included', async () => {
  const residenceId = tenancy.residence.id;
  const key = getBillDraftKey(residenceId);
  storeDraft(tenancy.services, { key, residenceId }, {});
  await addDraftPhotos(tenancy, key, 2);

  await openBackupScreen();

  expect(screen.getByText('2 unsaved photos will not be included')).toBeVisible();
});

test('the raw data is not offered without a recovery', async () => {
  await openBackupScreen();

  expect(screen.queryByRole('button', { name: /^Save the raw data/ })).toBeNull();
});

test('after the share sheet, neither the screen nor Settings claims a backup', async () => {
  await openBackupScreen();

  await pressButton('Send with another app');
  expect(await screen.findByText('Check that the file arrived')).toBeVisible();
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Save a backup, Not saved yet, 3 new records' }),
  ).toBeVisible();
});

describe('the reminder on the Board', () => {
  const REMINDER = 'Move-in is complete. Keep a copy?';

  function completeMoveIn(): void {
    for (const room of Object.values(tenancy.rooms))
      addRecord(tenancy.services, room, { memo: 'Clean', photos: [] });
    tenancy.device.system.advanceTime(1000);
  }

  test('is absent while the time point is incomplete', async () => {
    await renderApp({ device: tenancy.device });

    expect(screen.queryByText(/Keep a copy/)).toBeNull();
  });

  test('opens the backup screen once the time point is complete', async () => {
    completeMoveIn();
    await renderApp({ device: tenancy.device });
    expect(screen.getByText(REMINDER)).toBeVisible();

    await pressButton('Save a backup');

    expect(await screen.findByText('Good to know')).toBeVisible();
  });

  test('stays dismissed after a restart', async () => {
    completeMoveIn();
    await renderApp({ device: tenancy.device });

    await pressButton('Dismiss');
    await restartApp(tenancy.device);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('is absent after a backup', async () => {
    completeMoveIn();
    await createBackupFile(tenancy);

    await renderApp({ device: tenancy.device });

    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
