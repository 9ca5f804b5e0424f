import { screen } from 'expo-router/testing-library';

import { listDraftPhotos, upsertDraft } from '@/database/drafts';

import { addResidence } from '../../../test/helpers/builders';
import { pressCameraControl, pressShutter } from '../../../test/helpers/camera';
import { advanceTime, renderApp } from '../../../test/helpers/render-app';
import { createTestServices, type TestServices } from '../../../test/helpers/test-services';

let context: TestServices;

beforeEach(async () => {
  context = await createTestServices();
  const { residence } = addResidence(context.services);
  const draft = { key: 'draft', residenceId: residence.id, content: {}, updatedAt: residence.createdAt };
  upsertDraft(context.services.database, draft);
});

async function openCamera(draftKey = 'draft'): Promise<void> {
  await renderApp({
    device: context.device,
    url: `/camera?draftKey=${draftKey}&maxPhotoCount=2&title=Kitchen`,
  });
}

function countDraftPhotos(): number {
  return listDraftPhotos(context.services.database, 'draft').length;
}

test('the shutter stops at maxPhotoCount, with a message', async () => {
  await openCamera();

  await pressShutter(2);

  expect(countDraftPhotos()).toBe(2);
  expect(screen.getByText('Photo limit reached')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('undo removes the photo from the draft and frees its capacity', async () => {
  await openCamera();
  await pressShutter(2);

  await pressCameraControl('button', /^Last photo/);
  await pressCameraControl('button', 'Undo last shot');

  expect(countDraftPhotos()).toBe(1);
  expect(screen.getByText('You can add 1 more photo')).toBeVisible();
});

test('Done right after the shutter leaves once the photo is taken', async () => {
  context.device.camera.mode = 'slow';
  await openCamera();
  await pressShutter();

  await pressCameraControl('button', 'Done');
  expect(screen).toHavePathname('/camera');
  await advanceTime(2000);

  expect(screen).toHavePathname('/');
  expect(countDraftPhotos()).toBe(1);
});

test('a deleted draft shows a way back', async () => {
  await openCamera('deleted');

  expect(screen.getByRole('button', { name: 'Go to the Board' })).toBeVisible();
});
