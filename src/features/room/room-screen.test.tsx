import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { addLink, addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { answerDialog, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

async function openKitchen({ device, rooms }: ResidenceFixture): Promise<void> {
  await renderApp({ device, url: `/room/${rooms.kitchen.id}` });
}

test('an empty room offers its camera', async () => {
  const fixture = await createResidenceFixture();
  await openKitchen(fixture);

  await pressButton('Photograph this room');

  expect(screen).toHavePathnameWithParams(`/capture?timePoint=moveIn&roomId=${fixture.rooms.kitchen.id}`);
});

test('a record opens in the editor', async () => {
  const fixture = await createResidenceFixture();
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { symptom: 'scratch' });
  await openKitchen(fixture);

  await pressButton(/^Move-in, Scratch/);

  expect(screen).toHavePathnameWithParams(`/record-editor?recordId=${record.id}`);
});

test('the empty Before move-out cell retakes the move-in record', async () => {
  const fixture = await createResidenceFixture();
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { symptom: 'scratch' });
  await openKitchen(fixture);

  await pressButton('Retake: Scratch');

  expect(screen).toHavePathnameWithParams(`/capture?retakeRecordId=${record.id}`);
});

test('a record with no photo offers a linked record instead of a retake', async () => {
  const fixture = await createResidenceFixture();
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { memo: 'Smells damp', photos: [] });
  await openKitchen(fixture);

  await pressButton('Add record: Memo');

  expect(screen).toHaveSearchParams({
    roomId: record.roomId ?? '',
    timePoint: 'preMoveOut',
    earlierRecordId: record.id,
  });
});

test('Add charge links to the latest record of the spot', async () => {
  const fixture = await createResidenceFixture();
  const { services, rooms } = fixture;
  const after = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
  addLink(services, after, addRecord(services, rooms.kitchen));
  await openKitchen(fixture);

  await pressButton(/^Add charge/);

  expect(screen).toHaveSearchParams({
    roomId: rooms.kitchen.id,
    timePoint: 'postBilling',
    earlierRecordId: after.id,
  });
});

test('records with no link offer no Compare button', async () => {
  const fixture = await createResidenceFixture();
  addRecord(fixture.services, fixture.rooms.kitchen);
  addRecord(fixture.services, fixture.rooms.kitchen, { timePoint: 'preMoveOut' });
  await openKitchen(fixture);

  expect(await screen.findByRole('heading', { name: 'Not linked to each other' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Compare/ })).toBeNull();
});

test('a charge on two spots shows its amount once', async () => {
  const fixture = await createResidenceFixture();
  const { services, rooms } = fixture;
  const charge = addRecord(services, rooms.kitchen, {
    timePoint: 'postBilling',
    claimItemName: 'Wallpaper',
    claimAmountYen: 21_600,
    photos: [],
  });
  addLink(services, charge, addRecord(services, rooms.kitchen));
  addLink(services, charge, addRecord(services, rooms.kitchen));
  await openKitchen(fixture);

  expect(await screen.findByText('Shared with another spot')).toBeOnTheScreen();
  expect(screen.getAllByText('¥21,600')).toHaveLength(1);
});

test('the menu renames the room', async () => {
  await openKitchen(await createResidenceFixture());

  await pressButton('More actions');
  await pressButton('Rename room');
  fireEvent.changeText(await screen.findByDisplayValue('Kitchen'), 'Pantry');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Pantry' })).toBeOnTheScreen();
});

test('deleting an empty room returns to the Board', async () => {
  const fixture = await createResidenceFixture();
  await openKitchen(fixture);

  await pressButton('More actions');
  await pressButton('Delete room');
  await answerDialog(fixture.device, 'Delete');

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a link to a deleted room shows a way back', async () => {
  const { device } = await createResidenceFixture();
  await renderApp({ device, url: '/room/deleted' });

  expect(await screen.findByRole('button', { name: 'Go to the Board' })).toBeOnTheScreen();
});

describe('at 200% text', () => {
  const regularWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...regularWindow, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  test('a stacked cell names its time point', async () => {
    const fixture = await createResidenceFixture();
    addRecord(fixture.services, fixture.rooms.kitchen, { timePoint: 'preMoveOut' });
    await openKitchen(fixture);

    const cell = await screen.findByRole('button', { name: /^Before move-out/ });

    expect(within(cell).getByText('Before move-out')).toBeOnTheScreen();
  });
});
