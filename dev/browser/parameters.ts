import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import { TIME_POINTS } from '@/domain/time-point';

import { ARCHIVER_MODES } from '../../test/fakes/fake-archiver';
import { CAMERA_MODES } from '../../test/fakes/fake-camera';
import type { FakeDevice } from '../../test/fakes/fake-device';
import { DOCUMENT_PICKER_MODES } from '../../test/fakes/fake-document-picker';
import { PHOTO_PICKER_MODES } from '../../test/fakes/fake-photo-picker';
import { PRINTER_MODES } from '../../test/fakes/fake-printer';
import { STORE_MODES } from '../../test/fakes/fake-purchase-service';
import { SHARE_SHEET_MODES } from '../../test/fakes/fake-share-sheet';
import { SCENARIOS } from '../scenarios/load-scenario';

const delayMsSchema = z.coerce.number().nonnegative().default(0);

const parametersSchema = z.object({
  scenario: z.enum(SCENARIOS).default('empty'),
  selectedTimePoint: z.enum(TIME_POINTS).optional(),
  language: z.enum(LANGUAGES).optional(),
  fontScale: z.coerce.number().positive().default(1),
  storeMode: z.enum(STORE_MODES).default('succeed'),
  cameraMode: z.enum(CAMERA_MODES).default('normal'),
  cameraPhoto: z.string().nullable().default(null),
  cameraOrientation: z.enum(['upright', 'sideways']).default('upright'),
  pickerMode: z.enum(PHOTO_PICKER_MODES).default('normal'),
  printerMode: z.enum(PRINTER_MODES).default('normal'),
  shareMode: z.enum(SHARE_SHEET_MODES).default('normal'),
  documentMode: z.enum(DOCUMENT_PICKER_MODES).default('normal'),
  archiverMode: z.enum(ARCHIVER_MODES).default('normal'),
  storageMode: z.enum(['normal', 'full', 'deletionFailing']).default('normal'),
  databaseMode: z.enum(['normal', 'failing']).default('normal'),
  imageDelayMs: delayMsSchema,
  printerDelayMs: delayMsSchema,
  archiverDelayMs: delayMsSchema,
});

export type DevParameters = z.infer<typeof parametersSchema>;

/** Throws for an unknown value. Other query parameters belong to the route. */
export function parseParameters(queryString: string): DevParameters {
  const result = parametersSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function applyFakeModes(device: FakeDevice, parameters: DevParameters): void {
  device.purchaseService.mode = parameters.storeMode;
  device.camera.mode = parameters.cameraMode;
  device.camera.isSideways = parameters.cameraOrientation === 'sideways';
  device.photoPicker.mode = parameters.pickerMode;
  device.printer.mode = parameters.printerMode;
  device.printer.delayMs = parameters.printerDelayMs;
  device.shareSheet.mode = parameters.shareMode;
  device.documentPicker.mode = parameters.documentMode;
  device.archiver.mode = parameters.archiverMode;
  device.archiver.delayPerEntryMs = parameters.archiverDelayMs;
  device.imageProcessor.delayMs = parameters.imageDelayMs;
  device.databaseDriver.shouldFailWrites = parameters.databaseMode === 'failing';
  if (parameters.storageMode === 'full') device.fileStorage.capacityBytes = 0;
  if (parameters.storageMode === 'deletionFailing') device.fileStorage.shouldFailDeletion = true;
}
