import { fireEvent, screen } from 'expo-router/testing-library';

import type { FakeDevice } from '../fakes/fake-device';
import { pressButton } from './controls';
import { createLibraryPhotos } from './draft-photos';
import { advanceTime } from './render-app';

export function getAddRecordUrl(roomId: string, timePoint = 'moveIn'): string {
  return `/record-editor?roomId=${roomId}&timePoint=${timePoint}`;
}

export function getEditRecordUrl(record: { id: string }): string {
  return `/record-editor?recordId=${record.id}`;
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function choosePhotos(device: FakeDevice, photos = createLibraryPhotos(1)): Promise<void> {
  device.photoPicker.queueSelection(photos);
  await pressButton('Choose photos');
}

/** Opens the camera from a form, takes one photo and returns to the form. */
export async function takePhoto(): Promise<void> {
  await pressButton('Take photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Shutter', disabled: false }));
  await advanceTime(0);
  fireEvent.press(await screen.findByRole('button', { name: 'Done', disabled: false }));
  await screen.findByRole('button', { name: 'Save' });
}

export function countPhotoTiles(): number {
  return screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
}
