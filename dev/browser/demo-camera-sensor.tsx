import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraSensor, ViewfinderProps } from '../../test/fakes/fake-camera';
import { fetchBytes, getDemoPhotoUrl } from './browser-files';
import { redrawAsJpeg } from './canvas-codec';

const PHOTO_NAMES = [
  'living',
  'floor-scratch-move-out',
  'wall-stain-move-out',
  'kitchen-move-out',
  'kitchen-door-move-out',
  'bath',
  'toilet',
  'washroom',
  'bedroom',
  'door-dent',
  'balcony',
  'entrance',
];
const SHOT_QUALITY = 0.85;

const shotListeners = new Set<() => void>();
let shotCount = 0;
let fixedPhotoName: string | null = null;

/** Points the camera at one demo photo. With null, it turns to the next one after each shot. */
export function setCameraPhoto(photoName: string | null): void {
  fixedPhotoName = photoName;
}

function getCurrentPhotoUrl(): string {
  return getDemoPhotoUrl(fixedPhotoName ?? PHOTO_NAMES[shotCount % PHOTO_NAMES.length] ?? '');
}

function subscribeToShots(listener: () => void): () => void {
  shotListeners.add(listener);
  return () => shotListeners.delete(listener);
}

async function captureJpeg(isSideways: boolean): Promise<Uint8Array> {
  const size = isSideways ? { width: 1200, height: 900 } : { width: 900, height: 1200 };
  const photo = await fetchBytes(getCurrentPhotoUrl());
  const jpeg = await redrawAsJpeg(photo, size, SHOT_QUALITY, (context, image) => {
    const scale = Math.max(size.width / image.width, size.height / image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    context.drawImage(image, (size.width - width) / 2, (size.height - height) / 2, width, height);
    // Files are named by content, so the shot number keeps two shots of one photo apart.
    context.fillText(String(shotCount + 1), 4, size.height - 4);
  });
  shotCount += 1;
  shotListeners.forEach((listener) => listener());
  return jpeg;
}

function Viewfinder({ style, isTorchOn, zoom }: ViewfinderProps): ReactElement {
  const photoUrl = useSyncExternalStore(subscribeToShots, getCurrentPhotoUrl);
  const filter = isTorchOn ? 'brightness(1.25)' : 'none';
  return (
    <View style={[style, styles.frame]}>
      <div style={{ flex: 1, background: `url(${photoUrl}) center / cover`, scale: 1 + zoom * 4, filter }} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

export const demoCameraSensor: CameraSensor = { captureJpeg, Viewfinder };
