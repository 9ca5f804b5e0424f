import { fireEvent, screen } from 'expo-router/testing-library';

import { addLink, addRecord } from '../../../test/helpers/builders';
import { measurePhotoStage } from '../../../test/helpers/photo-stage';
import { renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture } from '../../../test/helpers/residence-fixture';

/** Opens Compare from the row of a kitchen spot with two retake pairs and a charge on both records. */
async function openComparison(): Promise<void> {
  const { device, services, rooms } = await createResidenceFixture();
  const before = addRecord(services, rooms.kitchen, {
    memo: 'Already there',
    photos: [{ takenAt: '2023-03-28T10:01:00' }, { takenAt: '2023-03-28T10:02:00' }],
  });
  const after = addRecord(services, rooms.kitchen, {
    timePoint: 'preMoveOut',
    memo: 'Same length',
    photos: [
      { takenAt: '2027-03-24T14:02:00', referencePhotoId: before.photos[1]?.id },
      { takenAt: '2027-03-24T14:01:00', referencePhotoId: before.photos[0]?.id },
    ],
  });
  const charge = addRecord(services, rooms.kitchen, {
    timePoint: 'postBilling',
    claimAmountYen: 12_000,
    photos: [],
  });
  addLink(services, after, before);
  addLink(services, charge, before);
  addLink(services, charge, after);
  await renderApp({ device, url: `/room/${rooms.kitchen.id}` });
  fireEvent.press(await screen.findByRole('button', { name: /^Compare/ }));
  await measurePhotoStage();
}

test('both photos are listed with their dates and memos', async () => {
  await openComparison();

  for (const text of ['28 Mar 2023, 10:01', 'Already there', '24 Mar 2027, 14:01', 'Same length']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a charge that is linked to both records shows its amount once', async () => {
  await openComparison();

  expect(screen.getAllByText('¥12,000')).toHaveLength(1);
});

test('Next pair shows the next reference photo with its retake', async () => {
  await openComparison();

  fireEvent.press(screen.getByRole('button', { name: 'Next pair' }));

  expect(await screen.findByRole('img', { name: 'Move-in, 28 Mar 2023, 10:02' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Before move-out, 24 Mar 2027, 14:02' })).toBeOnTheScreen();
});

test('a side can be changed to any photo of the room', async () => {
  await openComparison();

  fireEvent.press(screen.getByRole('button', { name: /Change the second photo$/ }));
  fireEvent.press(await screen.findByRole('radio', { name: /10:02$/ }));

  expect(await screen.findAllByRole('img', { name: /^Move-in/ })).toHaveLength(2);
});

test('a screen reader adjusts the divider', async () => {
  await openComparison();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60 });
});

test('Side by side shows both photos with no divider', async () => {
  await openComparison();

  fireEvent.press(screen.getByRole('radio', { name: 'Side by side' }));

  expect(screen.getAllByRole('img')).toHaveLength(2);
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('the only photo of a room explains that two are needed', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  const record = addRecord(services, rooms.kitchen);
  await renderApp({ device, url: `/compare?firstPhotoId=${record.photos[0]?.id}` });

  expect(await screen.findByText('Comparing takes two photos')).toBeOnTheScreen();
});
