import { preventAutoHideAsync } from 'expo-splash-screen';

import type { DeviceServices } from '../device-services';
import { expoArchiver } from './expo-archiver';
import { expoCamera } from './expo-camera';
import { expoDatabaseDriver } from './expo-database-driver';
import { ExpoDatePicker } from './expo-date-picker';
import { expoDialogs } from './expo-dialogs';
import { expoDocumentPicker } from './expo-document-picker';
import { expoFileStorage } from './expo-file-storage';
import { expoHaptics } from './expo-haptics';
import { expoImageProcessor } from './expo-image-processor';
import { expoPhotoPicker } from './expo-photo-picker';
import { expoPrinter } from './expo-printer';
import { createExpoPurchaseService } from './expo-purchase-service';
import { expoShareSheet } from './expo-share-sheet';
import { expoSystem } from './expo-system';
import { expoToaster } from './expo-toaster';

/** Call once, before the first render. The splash screen then stays until `system.hideSplashScreen` is called. */
export function createExpoServices(): DeviceServices {
  void preventAutoHideAsync();

  return {
    archiver: expoArchiver,
    camera: expoCamera,
    databaseDriver: expoDatabaseDriver,
    DatePicker: ExpoDatePicker,
    dialogs: expoDialogs,
    documentPicker: expoDocumentPicker,
    fileStorage: expoFileStorage,
    haptics: expoHaptics,
    imageProcessor: expoImageProcessor,
    photoPicker: expoPhotoPicker,
    printer: expoPrinter,
    purchaseService: createExpoPurchaseService(),
    shareSheet: expoShareSheet,
    system: expoSystem,
    toaster: expoToaster,
  };
}
