import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { pressButton } from '../steps';
import type { Scene } from '../scene';

const DEMO_PHOTO_PATH = 'dev/public/demo-photos/balcony.jpg';

const backupFile = readFileSync('test/reliability/fixtures/backup-v1.zip');

const entriesWithoutLastPhoto = Object.entries(unzipSync(backupFile)).slice(0, -1);
const incompleteBackupFile = zipSync(Object.fromEntries(entriesWithoutLastPhoto));

async function chooseFile(page: Page, buttonName: string, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

async function saveBackup(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('backup.save.toDirectory'));
  await page.getByText(t('backup.saved.title')).waitFor();
}

async function previewRestore(page: Page, t: TFunction, bytes: Uint8Array = backupFile): Promise<void> {
  await chooseFile(page, t('backup.restore.chooseFile'), bytes);
  await page.getByText(t('backup.changes.planned')).waitFor();
}

async function chooseRecoveryBackup(page: Page, t: TFunction): Promise<void> {
  await chooseFile(page, t('backup.restore.title'), backupFile);
  await page.getByText(t('recovery.confirm.title')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'reminder',
    url: '/?scenario=crowded',
    steps: (page, t) => page.getByText(t('backup.reminder.message')).scrollIntoViewIfNeeded(),
  },
  { name: 'save-typical', url: '/backup?scenario=demo' },
  {
    name: 'save-with-draft',
    url: '/?scenario=demo&selectedTimePoint=postBilling',
    steps: async (page, t) => {
      await pressButton(page, t('billEntry.title'));
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(page, t('common.choosePhotos'));
      await (await fileChooser).setFiles(DEMO_PHOTO_PATH);
      await page.getByRole('button', { name: t('drafts.photos.remove', { number: 1 }) }).waitFor();
      await pressButton(page, t('common.close'));
      await pressButton(page, t('drafts.leave.keep'));
      await page.getByRole('tab', { name: t('terms.tab.settings') }).click();
      await pressButton(page, t('backup.save.title'));
      await page.getByText(t('backup.save.unsavedPhotos.message')).waitFor();
    },
  },
  { name: 'save-empty', url: '/backup?scenario=fresh' },
  {
    name: 'save-in-progress',
    url: '/backup?scenario=demo&archiverDelayMs=2000',
    steps: async (page, t) => {
      await pressButton(page, t('backup.save.toDirectory'));
      await page.getByText(t('backup.phase.archiving')).waitFor();
    },
  },
  { name: 'saved', url: '/backup?scenario=demo', steps: saveBackup },
  { name: 'saved-with-missing-photo', url: '/backup?scenario=faulty', steps: saveBackup },
  {
    name: 'shared',
    url: '/backup?scenario=demo',
    steps: async (page, t) => {
      await pressButton(page, t('backup.save.share'));
      await page.getByText(t('backup.shared.title')).waitFor();
    },
  },
  {
    name: 'save-after-sharing',
    url: '/backup?scenario=demo',
    steps: async (page, t) => {
      await pressButton(page, t('backup.save.share'));
      await pressButton(page, t('backup.save.another'));
    },
  },
  {
    name: 'save-storage-full',
    url: '/backup?scenario=demo&storageMode=full',
    steps: async (page, t) => {
      await pressButton(page, t('backup.save.toDirectory'));
      await page.getByText(t('backup.error.insufficientSpace.title')).waitFor();
    },
  },
  {
    name: 'save-over-limit',
    url: '/settings?scenario=crowded',
    steps: async (page, t) => {
      await page.getByRole('button', { name: t('backup.save.title') }).waitFor();
      await page.evaluate('window.fakeDevice.fileStorage.getSizeBytes = () => 900_000_000');
      await pressButton(page, t('backup.save.title'));
      await page.getByText(t('backup.save.overLimit.title')).waitFor();
    },
  },
  { name: 'restore-start', url: '/restore?scenario=empty' },
  { name: 'restore-preview', url: '/restore?scenario=empty', steps: previewRestore },
  {
    name: 'restore-in-progress',
    url: '/restore?scenario=empty',
    steps: async (page, t) => {
      await previewRestore(page, t);
      await page.evaluate(() => {
        window.fakeDevice.archiver.delayPerEntryMs = 60_000;
      });
      await pressButton(page, t('backup.restore.confirm'));
      await page.getByText(t('backup.phase.restoring')).waitFor();
    },
  },
  {
    name: 'restored-with-missing-photo',
    url: '/restore?scenario=empty',
    steps: async (page, t) => {
      await previewRestore(page, t, incompleteBackupFile);
      await pressButton(page, t('backup.restore.confirm'));
      await page.getByText(t('backup.changes.applied')).waitFor();
    },
  },
  {
    name: 'restore-nothing-to-add',
    url: '/settings?scenario=fresh',
    steps: async (page, t) => {
      await pressButton(page, t('backup.save.title'));
      const download = page.waitForEvent('download');
      await saveBackup(page, t);
      await pressButton(page, t('common.done'));
      await pressButton(page, t('backup.restore.title'));
      await previewRestore(page, t, readFileSync(await (await download).path()));
    },
  },
  {
    name: 'restore-truncated-file',
    url: '/restore?scenario=empty',
    steps: async (page, t) => {
      await chooseFile(page, t('backup.restore.chooseFile'), backupFile.subarray(0, 1000));
      await page.getByText(t('backup.error.unreadableArchive.title')).waitFor();
    },
  },
  { name: 'recovery', url: '/?scenario=damagedDatabase' },
  {
    name: 'recovery-raw-data-saved',
    url: '/?scenario=damagedDatabase',
    steps: async (page, t) => {
      await pressButton(page, t('common.retry'));
      await pressButton(page, t('recovery.rawData.label'));
      await page.getByText(t('recovery.rawData.saved')).waitFor();
    },
  },
  { name: 'recovery-confirmation', url: '/?scenario=damagedDatabase', steps: chooseRecoveryBackup },
  {
    name: 'save-after-recovery',
    url: '/?scenario=damagedDatabase',
    steps: async (page, t) => {
      await chooseRecoveryBackup(page, t);
      await pressButton(page, t('recovery.confirm.action'));
      await pressButton(page, t('backup.restored.viewRecords'));
      await page.getByRole('tab', { name: t('terms.tab.settings') }).click();
      await pressButton(page, t('backup.save.title'));
      await pressButton(page, t('recovery.rawData.label'));
      await page.getByText(t('recovery.rawData.saved')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'recovery-restored',
    url: '/?scenario=damagedDatabase',
    steps: async (page, t) => {
      await chooseRecoveryBackup(page, t);
      await pressButton(page, t('recovery.confirm.action'));
      await page.getByText(t('backup.changes.applied')).waitFor();
    },
  },
];
