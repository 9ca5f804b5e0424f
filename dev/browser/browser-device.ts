import ExifReader from 'exifreader';

import { parseExifCaptureTime } from '@/domain/capture-time';

import { assembleFakeDevice, type FakeDevice } from '../../test/fakes/fake-device';
import type { LibraryPhoto } from '../../test/fakes/fake-photo-picker';
import { chooseFiles, createBlob, downloadFile, fetchBytes, readBytes } from './browser-files';
import { canvasCodec } from './canvas-codec';
import { demoCameraSensor } from './demo-camera-sensor';
import { loadSqlJs } from './sql-js';

const imageUrlsByContent = new WeakMap<Uint8Array, string>();

/** The fakes, connected to the browser's file chooser and downloads, and to the dev server's printer. */
export async function createBrowserDevice(): Promise<FakeDevice> {
  const device = assembleFakeDevice({
    calculateSha256,
    cameraSensor: demoCameraSensor,
    createId: () => crypto.randomUUID(),
    createImageUrl,
    encodeBase64: (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    imageCodec: canvasCodec,
    openSqlite: await loadSqlJs(),
    printHtml: (html) => fetchBytes('/print', { method: 'POST', body: html }),
  });

  device.photoPicker.choosePhotos = async () =>
    Promise.all((await chooseFiles({ accept: 'image/*', multiple: true })).map(readLibraryPhoto));
  device.documentPicker.chooseFile = async () => {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    return file === undefined ? null : { bytes: await readBytes(file) };
  };
  device.documentPicker.onSave = downloadFile;
  device.shareSheet.onShare = downloadFile;
  return device;
}

/** Returns the same URL for the same content, so that a re-render does not reload the image. */
function createImageUrl(bytes: Uint8Array): string {
  const url = imageUrlsByContent.get(bytes) ?? URL.createObjectURL(createBlob(bytes, 'image/jpeg'));
  imageUrlsByContent.set(bytes, url);
  return url;
}

async function readLibraryPhoto(file: File): Promise<LibraryPhoto> {
  const bytes = await readBytes(file);
  // ExifReader rejects a format that it does not know; such a file has no capture time.
  const tags = await ExifReader.load(file).catch(() => null);
  const exif = {
    DateTimeOriginal: tags?.DateTimeOriginal?.description,
    OffsetTimeOriginal: tags?.OffsetTimeOriginal?.description,
  };
  return { bytes, fileName: file.name, captureTime: parseExifCaptureTime(exif) };
}

async function calculateSha256(bytes: Uint8Array): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
