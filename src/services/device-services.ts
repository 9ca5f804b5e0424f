import type { ComponentType } from 'react';

import type { Archiver } from './archiver';
import type { Camera } from './camera';
import type { DatabaseDriver } from './database-driver';
import type { DocumentPicker } from './document-picker';
import type { FileStorage } from './file-storage';
import type { ImageProcessor } from './image-processor';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { PurchaseService } from './purchase-service';
import type { ShareSheet } from './share-sheet';
import type { System } from './system';
import type { DatePickerProps, Dialogs, Haptics, Toaster } from './user-interface';

/** Everything that the app needs from the device. An entry point creates it and hands it to `Root`. */
export type DeviceServices = {
  archiver: Archiver;
  camera: Camera;
  databaseDriver: DatabaseDriver;
  /** A modal date picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  printer: Printer;
  purchaseService: PurchaseService;
  shareSheet: ShareSheet;
  system: System;
  toaster: Toaster;
};
