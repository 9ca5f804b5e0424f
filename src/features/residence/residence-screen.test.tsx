import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getActiveResidence, listResidences } from '@/database/residences';
import { listRooms } from '@/database/rooms';

import { addRecord, addResidence } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { advanceTime, answerDialog, pickDate, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

async function openForm({ device }: ResidenceFixture, buttonName = 'Edit Test Flat'): Promise<void> {
  await renderApp({ device, url: '/settings' });
  await pressButton(buttonName);
}

function typeName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('Residence name'), name);
}

async function requestDeletion(typedName: string): Promise<void> {
  await pressButton('Delete residence');
  fireEvent.changeText(screen.getByLabelText('Type the residence name to confirm'), typedName);
  await pressButton('Delete permanently');
}

test('a new residence becomes active, with the default rooms', async () => {
  const fixture = await createResidenceFixture();
  await openForm(fixture, 'Add a residence');

  typeName('New Flat');
  await pressButton('Save');

  const residence = getActiveResidence(fixture.services.database);
  expect(residence?.name).toBe('New Flat');
  expect(listRooms(fixture.services.database, residence?.id ?? '')).toHaveLength(8);
});

test('a double tap on Save adds one residence', async () => {
  const fixture = await createResidenceFixture();
  await openForm(fixture, 'Add a residence');
  typeName('New Flat');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listResidences(fixture.services.database)).toHaveLength(2);
});

test('an edited name and date are shown in Settings, with no question about unsaved changes', async () => {
  const fixture = await createResidenceFixture();
  await openForm(fixture);

  typeName('Old Flat');
  await pressButton(/^Move-in date/);
  await pickDate(fixture.device, '2023-03-28');
  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: /^Old Flat, From 28 Mar 2023/ })).toBeOnTheScreen();
  expect(fixture.device.dialogs.shownDialogs).toEqual([]);
});

test('a move-out date before the move-in date blocks Save', async () => {
  const fixture = await createResidenceFixture({ moveInDate: '2023-03-28' });
  await openForm(fixture);

  await pressButton(/^Move-out date/);
  await pickDate(fixture.device, '2023-03-27');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The move-out date is before the move-in date');
  expect(getActiveResidence(fixture.services.database)?.moveOutDate).toBeNull();
});

test('a failed save keeps the form and its text', async () => {
  const fixture = await createResidenceFixture();
  await openForm(fixture);
  typeName('Old Flat');
  fixture.device.databaseDriver.shouldFailWrites = true;

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
  expect(screen.getByLabelText('Residence name')).toHaveDisplayValue('Old Flat');
});

test.each([
  ['Keep editing', '/residence'],
  ['Discard', '/settings'],
])('closing with unsaved changes asks, and "%s" leads to %s', async (answer, pathname) => {
  const fixture = await createResidenceFixture();
  await openForm(fixture);
  typeName('Old Flat');

  await pressButton('Close');
  await answerDialog(fixture.device, answer);
  await advanceTime(0);

  expect(screen).toHavePathname(pathname);
});

test('the deletion sheet lists what will be deleted', async () => {
  const fixture = await createResidenceFixture();
  addRecord(fixture.services, fixture.rooms.kitchen, { photos: [{}, {}] });
  addRecord(fixture.services, fixture.residence);
  await openForm(fixture);

  await pressButton('Delete residence');

  expect(screen.getByText(/8 rooms, 2 records, 3 photos/)).toBeOnTheScreen();
});

test('a different name deletes nothing', async () => {
  const fixture = await createResidenceFixture();
  await openForm(fixture);

  await requestDeletion('Test');

  expect(listResidences(fixture.services.database)).toHaveLength(1);
});

test('deleting a residence removes its photo files and returns to Settings', async () => {
  const fixture = await createResidenceFixture();
  const { device, services, rooms } = fixture;
  addRecord(services, rooms.kitchen);
  addResidence(services, { name: 'New Flat' });
  await openForm(fixture);

  await requestDeletion('ｔｅｓｔ　ｆｌａｔ');

  expect(await screen.findByRole('radio')).toHaveTextContent(/^New Flat/);
  expect(device.fileStorage.listFilePaths(services.fileStorage.getDocumentUri('photos'))).toEqual([]);
});

test('deleting the last residence returns to Onboarding, even with unsaved changes', async () => {
  await openForm(await createResidenceFixture());
  typeName('Old Flat');

  await requestDeletion('Test Flat');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a link to a deleted residence shows a way back', async () => {
  const { device } = await createResidenceFixture();

  await renderApp({ device, url: '/residence?residenceId=deleted' });

  expect(screen.getByRole('button', { name: 'Go to the Board' })).toBeOnTheScreen();
});
