import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { listRecords } from '@/database/records';
import { setSetting } from '@/database/settings';

import { addLink, addRecord, addResidence } from '../../../test/helpers/builders';
import { answerDialog, renderApp, waitForToast } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

/** Opens a kitchen with a Scratch at move-in and a linked Dirt before move-out, and selects the Scratch. */
async function selectScratch(fixture: ResidenceFixture): Promise<void> {
  const { device, services, rooms } = fixture;
  const scratch = addRecord(services, rooms.kitchen, { symptom: 'scratch' });
  addLink(
    services,
    addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', symptom: 'dirt' }),
    scratch,
  );
  await renderApp({ device, url: `/room/${rooms.kitchen.id}` });
  fireEvent(await screen.findByRole('button', { name: /^Move-in, Scratch/ }), 'longPress');
}

function selectDirt(): void {
  fireEvent.press(screen.getByRole('checkbox', { name: /Dirt/ }));
}

function moveSelection(...optionNames: string[]): void {
  fireEvent.press(screen.getByRole('button', { name: 'Move' }));
  for (const name of optionNames) fireEvent.press(screen.getByRole('radio', { name }));
  fireEvent.press(screen.getByRole('button', { name: 'Move here' }));
}

test('deleting two selected records empties the room', async () => {
  const fixture = await createResidenceFixture();
  await selectScratch(fixture);
  selectDirt();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await answerDialog(fixture.device, 'Delete');

  expect(await screen.findByText('No records here yet')).toBeOnTheScreen();
});

test('the delete confirmation says that links will be removed', async () => {
  const fixture = await createResidenceFixture();
  await selectScratch(fixture);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(fixture.device.dialogs.openDialogs[0]?.message).toContain('the links are removed');
});

test('linked records move together to another residence', async () => {
  const fixture = await createResidenceFixture();
  const nextFlat = addResidence(fixture.services, { name: 'Next Flat' });
  setSetting(fixture.services.database, 'activeResidenceId', fixture.residence.id);
  await selectScratch(fixture);
  selectDirt();

  moveSelection('Residence, Next Flat', 'Room, Bathroom');

  await waitForToast(fixture.device, 'Moved 2 records');
  const destination = { residenceId: nextFlat.residence.id, roomId: nextFlat.rooms.bath.id };
  expect(listRecords(fixture.services.database, destination)).toHaveLength(2);
});

test('a move that would remove a link can be cancelled', async () => {
  const fixture = await createResidenceFixture();
  await selectScratch(fixture);

  moveSelection('Room, Bathroom');
  expect(fixture.device.dialogs.openDialogs[0]?.title).toBe('Move and remove 1 link?');
  await answerDialog(fixture.device, 'Cancel');

  const kitchen = { residenceId: fixture.residence.id, roomId: fixture.rooms.kitchen.id };
  expect(listRecords(fixture.services.database, kitchen)).toHaveLength(2);
});

test('a failed move is reported and keeps the selection', async () => {
  const fixture = await createResidenceFixture();
  await selectScratch(fixture);
  selectDirt();
  fixture.device.databaseDriver.shouldFailWrites = true;

  moveSelection('Room, Bathroom');

  await waitForToast(fixture.device, 'Could not move. Try again.');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button leaves selection mode and stays in the room', async () => {
    await selectScratch(await createResidenceFixture());

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'Add record' })).toBeOnTheScreen();
  });
}
