import { fireEvent, screen } from 'expo-router/testing-library';

import { getRoom } from '@/database/rooms';

import { addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { advanceTime, answerDialog, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

async function renderRooms(): Promise<ResidenceFixture> {
  const fixture = await createResidenceFixture();
  addRecord(fixture.services, fixture.rooms.kitchen);
  await renderApp({ device: fixture.device, url: '/rooms' });
  return fixture;
}

function listRowLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /, \d+ records?$/ })
    .map((row) => row.props.accessibilityLabel as string);
}

async function renameToilet(name: string): Promise<void> {
  await pressButton(/^Toilet,/);
  fireEvent.changeText(screen.getByLabelText('Room name'), name);
  await pressButton('Save');
}

test('a room is added last, with the typed name', async () => {
  await renderRooms();

  await pressButton('Add a room');
  fireEvent.changeText(screen.getByLabelText('Room name'), 'Hallway');
  await pressButton('Add');

  expect(listRowLabels().at(-1)).toBe('Hallway, 0 records');
});

test('a second room of a kind is numbered when no name is typed', async () => {
  await renderRooms();

  await pressButton('Add a room');
  fireEvent.press(screen.getByRole('radio', { name: 'Bedroom' }));
  await pressButton('Add');

  expect(screen.getByText('Bedroom 2')).toBeOnTheScreen();
});

test('a room is renamed', async () => {
  await renderRooms();

  await renameToilet('Upstairs WC');

  expect(screen.getByText('Upstairs WC')).toBeOnTheScreen();
});

test('a name of 31 characters is refused', async () => {
  await renderRooms();

  await renameToilet('a'.repeat(31));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer (now 31)');
});

test('saving the default name keeps it translatable', async () => {
  const { services, rooms } = await renderRooms();

  await renameToilet('Toilet');

  expect(getRoom(services.database, rooms.toilet.id)?.name).toBeNull();
});

test('a button moves a room up', async () => {
  await renderRooms();

  await pressButton('Move Living room up');

  expect(listRowLabels().slice(0, 2)).toEqual(['Living room, 0 records', 'Entrance, 0 records']);
});

test('an empty room is deleted after confirmation', async () => {
  const { device } = await renderRooms();

  await pressButton(/^Toilet,/);
  await pressButton('Delete room');
  await answerDialog(device, 'Delete');
  await advanceTime(0);

  expect(screen.queryByText('Toilet')).not.toBeOnTheScreen();
});

test('a room with records is kept, with the reason', async () => {
  const { device } = await renderRooms();

  await pressButton(/^Kitchen,/);
  await pressButton('Delete room');

  expect(device.dialogs.shownDialogs).toMatchObject([{ title: 'Move or delete its records first' }]);
});

test('closing the sheet asks before it discards a typed name', async () => {
  const { device } = await renderRooms();
  await pressButton('Add a room');
  fireEvent.changeText(screen.getByLabelText('Room name'), 'Hallway');

  await pressButton('Close');
  await answerDialog(device, 'Keep editing');

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Hallway');
});
