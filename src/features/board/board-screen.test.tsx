import { fireEvent, screen } from 'expo-router/testing-library';

import { appendDraftPhoto, upsertDraft } from '@/database/drafts';
import { deleteRoom } from '@/database/rooms';
import { getImportDraftKey } from '@/domain/draft-key';

import { addLink, addRecord, addResidence } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { renderApp, restartApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { getPhotoOnlyDestination, importShot } from '../../../test/helpers/shots';

const REPORT_HINT = /send the PDF report to your landlord/;
const FAILED_SHOT_NOTICE = /^1 photo could not be/;
const BACKUP_REMINDER = /Keep a copy\?/;

async function createCompleteMoveIn(): Promise<ResidenceFixture> {
  const fixture = await createResidenceFixture();
  Object.values(fixture.rooms).forEach((room) => addRecord(fixture.services, room));
  return fixture;
}

/** A complete move-in, with a bathroom shot that cannot be decoded. */
async function createFailedShot(): Promise<ResidenceFixture> {
  const fixture = await createCompleteMoveIn();
  fixture.device.imageProcessor.shouldFailDecoding = true;
  await importShot(fixture, getPhotoOnlyDestination(fixture.rooms.bath));
  return fixture;
}

test('with no records, the Board says how to add the first', async () => {
  await renderApp(await createResidenceFixture());

  expect(screen.getByText('Tap + to add your first record')).toBeOnTheScreen();
});

test('a room card reads as one sentence and opens its room', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen);
  addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
  await renderApp({ device });

  await pressButton('Kitchen, Recorded, 1 record, records at Move-in, Before move-out');

  expect(screen).toHavePathname(`/room/${rooms.kitchen.id}`);
});

test.each([
  [/^Kitchen, /, 'Back'],
  ['Add a record to Kitchen', 'Close'],
])('a double tap on %s opens one screen', async (buttonName, exitButtonName) => {
  await renderApp(await createResidenceFixture());
  const button = screen.getByRole('button', { name: buttonName });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', { name: exitButtonName });
  await pressButton(exitButtonName);

  expect(screen).toHavePathname('/');
});

test('the + of a card fills in its room and the selected time point', async () => {
  const { device, rooms } = await createResidenceFixture({ selectedTimePoint: 'preMoveOut' });
  await renderApp({ device });

  await pressButton('Add a record to Toilet');

  expect(screen).toHaveSearchParams({ roomId: rooms.toilet.id, timePoint: 'preMoveOut' });
});

test('the + of the header fills in the first unrecorded room', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.entrance);
  await renderApp({ device });

  await pressButton('Add a record');

  expect(screen).toHaveSearchParams({ roomId: rooms.living.id, timePoint: 'moveIn' });
});

test('the selected time point survives a restart', async () => {
  const { device } = await renderApp(await createResidenceFixture());

  fireEvent.press(screen.getByRole('radio', { name: 'Before move-out' }));
  await restartApp(device);

  expect(screen.getByRole('radio', { name: 'Before move-out' })).toBeChecked();
});

test('the title switches to another residence at its own time point', async () => {
  const { device, services } = await createResidenceFixture({ selectedTimePoint: 'postBilling' });
  addResidence(services, { name: 'New Flat' });
  await renderApp({ device });

  await pressButton('New Flat, switch residence');
  fireEvent.press(screen.getByRole('radio', { name: /^Test Flat/ }));

  expect(await screen.findByRole('button', { name: 'Test Flat, switch residence' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'After billing' })).toBeChecked();
});

test('the main button opens the camera at the first unrecorded room', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.entrance);
  await renderApp({ device });

  await pressButton('Continue with Living room');

  expect(screen).toHavePathname('/capture');
  expect(screen).toHaveSearchParams({ roomId: rooms.living.id, timePoint: 'moveIn' });
});

test('Before move-out leads to the photos left to retake, even in a recorded room', async () => {
  const { device, services, rooms } = await createResidenceFixture({ selectedTimePoint: 'preMoveOut' });
  const moveIn = addRecord(services, rooms.kitchen, { photos: [{}, {}, {}] });
  const photos = [{ referencePhotoId: moveIn.photos[0]?.id }];
  addLink(services, addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', photos }), moveIn);
  await renderApp({ device });

  expect(screen.getByText('2 move-in photos left to retake')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Kitchen' })).toBeOnTheScreen();
});

test('After billing leads with the noted total, Whole home included, and keeps the coverage', async () => {
  const { device, services, residence, rooms } = await createResidenceFixture({
    selectedTimePoint: 'postBilling',
  });
  addRecord(services, rooms.living, { timePoint: 'postBilling', claimAmountYen: 12_000 });
  addRecord(services, residence, { timePoint: 'postBilling', claimAmountYen: 35_000 });
  await renderApp({ device });

  expect(screen.getByText('¥47,000')).toBeOnTheScreen();
  expect(screen.getByText('12%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a bill' })).toBeOnTheScreen();
});

test.each([REPORT_HINT, 'Dismiss the tip about the report'])(
  'the report is mentioned at complete move-in coverage until %s is pressed',
  async (buttonName) => {
    const { device } = await renderApp(await createCompleteMoveIn());

    await pressButton(buttonName);
    await restartApp(device);

    expect(screen.queryByText(REPORT_HINT)).not.toBeOnTheScreen();
  },
);

test('a draft replaces the backup reminder', async () => {
  const { device, services, residence, rooms } = await createCompleteMoveIn();
  const key = getImportDraftKey(residence.id);
  upsertDraft(services.database, {
    key,
    residenceId: residence.id,
    content: {},
    updatedAt: residence.createdAt,
  });
  addRecord(services, rooms.bath).photos.forEach((photo) => appendDraftPhoto(services.database, key, photo));
  await renderApp({ device });

  expect(screen.getByRole('button', { name: /^Continue .*1 photo/ })).toBeOnTheScreen();
  expect(screen.queryByText(BACKUP_REMINDER)).not.toBeOnTheScreen();
});

test('a shot that failed to import replaces the backup reminder', async () => {
  await renderApp(await createFailedShot());

  expect(await screen.findByText(FAILED_SHOT_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText(BACKUP_REMINDER)).not.toBeOnTheScreen();
});

test('a successful retry removes the notice of a failed shot', async () => {
  const { device } = await renderApp(await createFailedShot());
  await screen.findByText(FAILED_SHOT_NOTICE);
  device.imageProcessor.shouldFailDecoding = false;

  await pressButton('Try again');

  expect(await screen.findByText(BACKUP_REMINDER)).toBeOnTheScreen();
  expect(screen.queryByText(FAILED_SHOT_NOTICE)).not.toBeOnTheScreen();
});

test('with no rooms, the Board adds the first one', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  Object.values(rooms).forEach((room) => deleteRoom(services.database, room.id));
  await renderApp({ device });

  await pressButton('Add a room');
  fireEvent.press(screen.getByRole('radio', { name: 'Kitchen' }));
  await pressButton('Add');

  expect(await screen.findByText('0 of 1 room recorded')).toBeOnTheScreen();
});

test('a missing move-in date is offered, and opens the residence form', async () => {
  const { device, residence } = await createResidenceFixture();
  await renderApp({ device });

  await pressButton(/^Set the move-in date/);

  expect(screen).toHaveSearchParams({ residenceId: residence.id });
});
