import type { DeviceServices } from '@/services/device-services';
import type { FileStorage } from '@/services/file-storage';

import { waitForever } from './delay';
import { createFakeArchiver, type FakeArchiver } from './fake-archiver';
import { createFakeCamera, type CameraSensor, type FakeCamera } from './fake-camera';
import { createFakeDatabaseDriver, type FakeDatabaseDriver, type OpenSqlite } from './fake-database-driver';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fake-document-picker';
import { createFakeFileStorage, type FakeFileStorage, type FileStorageRuntime } from './fake-file-storage';
import { createFakeImageProcessor, type FakeImageProcessor, type ImageCodec } from './fake-image-processor';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';
import { createFakePrinter, type FakePrinter, type PrintHtml } from './fake-printer';
import { createFakePurchaseService, type FakePurchaseService } from './fake-purchase-service';
import { createFakeShareSheet, type FakeShareSheet } from './fake-share-sheet';
import { createFakeSystem, type FakeSystem } from './fake-system';
import {
  createFakeDatePicker,
  createFakeDialogs,
  createFakeHaptics,
  createFakeToaster,
  type FakeDatePicker,
  type FakeDialogs,
  type FakeHaptics,
  type FakeToaster,
} from './fake-user-interface';

/** What the fakes need from the environment that runs them: Node or a browser. */
export type FakeRuntime = FileStorageRuntime & {
  cameraSensor: CameraSensor;
  createId(): string;
  imageCodec: ImageCodec;
  openSqlite: OpenSqlite;
  printHtml: PrintHtml;
};

export type FakeDevice = {
  archiver: FakeArchiver;
  camera: FakeCamera;
  databaseDriver: FakeDatabaseDriver;
  datePicker: FakeDatePicker;
  dialogs: FakeDialogs;
  documentPicker: FakeDocumentPicker;
  fileStorage: FakeFileStorage;
  haptics: FakeHaptics;
  imageProcessor: FakeImageProcessor;
  photoPicker: FakePhotoPicker;
  printer: FakePrinter;
  purchaseService: FakePurchaseService;
  shareSheet: FakeShareSheet;
  system: FakeSystem;
  toaster: FakeToaster;
  /** Returns the services of the current process. After `restart`, they can reach no file and no database. */
  getServices(): DeviceServices;
  /** Ends the process. Files, committed rows and the store account remain. */
  restart(): void;
  /** Ends the process and deletes the app's data. The store account remains. */
  reinstall(): void;
};

const ASYNC_FILE_METHODS = new Set<keyof FileStorage>([
  'readBytes',
  'readBase64',
  'readText',
  'calculateSha256',
  'copyFile',
  'moveFile',
]);

export function assembleFakeDevice(runtime: FakeRuntime): FakeDevice {
  const fileStorage = createFakeFileStorage(runtime);
  const datePicker = createFakeDatePicker();
  const fakes = {
    archiver: createFakeArchiver(fileStorage),
    camera: createFakeCamera(fileStorage, runtime.cameraSensor),
    databaseDriver: createFakeDatabaseDriver(fileStorage, runtime.openSqlite),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(fileStorage),
    fileStorage,
    haptics: createFakeHaptics(),
    imageProcessor: createFakeImageProcessor(fileStorage, runtime.imageCodec),
    photoPicker: createFakePhotoPicker(fileStorage),
    printer: createFakePrinter(fileStorage, runtime.printHtml),
    purchaseService: createFakePurchaseService(),
    shareSheet: createFakeShareSheet(fileStorage),
    system: createFakeSystem(runtime.createId),
    toaster: createFakeToaster(),
  };
  let currentProcessId = 1;

  function getServices(): DeviceServices {
    const processId = currentProcessId;
    return {
      ...fakes,
      DatePicker: datePicker.View,
      fileStorage: restrictFileStorage(fileStorage, () => processId === currentProcessId),
    };
  }

  function restart(): void {
    currentProcessId += 1;
    fakes.databaseDriver.closeConnections();
    fakes.purchaseService.removeListeners();
    fakes.dialogs.openDialogs = [];
    fakes.shareSheet.isOpen = false;
  }

  function reinstall(): void {
    restart();
    fileStorage.deleteAllFiles();
    fileStorage.changeContainerPath();
  }

  return { ...fakes, datePicker, getServices, restart, reinstall };
}

/** Stops the promise chains of an ended process at their next file operation. */
function restrictFileStorage(fileStorage: FileStorage, isProcessRunning: () => boolean): FileStorage {
  const methodNames = Object.keys(fileStorage) as (keyof FileStorage)[];
  const methods = methodNames
    .filter((methodName) => typeof fileStorage[methodName] === 'function')
    .map((methodName) => [
      methodName,
      (...parameters: unknown[]): unknown => {
        if (isProcessRunning()) return Reflect.apply(fileStorage[methodName], fileStorage, parameters);
        if (ASYNC_FILE_METHODS.has(methodName)) return waitForever();
        throw new Error(`fileStorage.${methodName} was called by a process that device.restart() ended`);
      },
    ]);
  return Object.fromEntries(methods) as FileStorage;
}
