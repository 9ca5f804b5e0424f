import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listDrafts } from '@/database/drafts';
import { listLinksOfResidence } from '@/database/record-links';
import { routes } from '@/features/navigation/routes';

import { addRecord } from '../../../test/helpers/builders';
import { pressButton, pressControl } from '../../../test/helpers/controls';
import { choosePhotos, countPhotoTiles, typeText } from '../../../test/helpers/draft-forms';
import { advanceTime, answerDialog, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture();
  await renderApp({ device: fixture.device });
  act(() => router.push(routes.billEntry()));
});

async function addLine(preset: string, amountText: string): Promise<void> {
  await pressButton(`Add ${preset}`);
  await typeText('Amount', amountText);
}

test('the running total follows the typed amounts', async () => {
  await addLine('House cleaning', '35,000');
  await addLine('Key exchange', '１５０００');
  expect(screen.getByText('¥50,000')).toBeOnTheScreen();
});

test('a preset implies its part and Whole home', async () => {
  await addLine('Key exchange', '15000');
  await pressButton('Save');
  expect(listSavedRecords(fixture)).toMatchObject([
    { claimItemName: 'Key exchange', roomId: null, roomPart: 'lock' },
  ]);
});

test.each([
  ['Wallpaper, 6 m²', 'wall'],
  ['Insect screen', null],
])('a Wallpaper line renamed to "%s" is saved with the part %p', async (claimItemName, roomPart) => {
  await addLine('Wallpaper', '3000');
  await typeText('Item', claimItemName);
  await pressButton('Save');
  expect(listSavedRecords(fixture)).toMatchObject([{ claimItemName, roomPart }]);
});

test('a free-text line is saved in the chosen room', async () => {
  await pressButton('Other item');
  await typeText('Item', '浴室カビ除去');
  await pressControl('radio', 'Bathroom');
  await pressButton('Save');
  expect(listSavedRecords(fixture)).toMatchObject([
    { claimItemName: '浴室カビ除去', roomId: fixture.rooms.bath.id },
  ]);
});

test('a discount takes a memo in place of an amount', async () => {
  await pressButton('Add Discount');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(screen.getByLabelText('Memo')).toBeOnTheScreen();
});

describe('earlier records', () => {
  beforeEach(async () => {
    const { services, rooms } = fixture;
    addRecord(services, rooms.living, { roomPart: 'floor' });
    addRecord(services, rooms.living, { id: 'wall', roomPart: 'wall' });
    addRecord(services, rooms.bedroom, { roomPart: 'wall' });
    await addLine('Wallpaper', '21600');
    await pressControl('radio', 'Living room');
  });

  test('those of the room are offered, the matching part first', () => {
    expect(screen.getAllByRole('checkbox').map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Wall, Move-in',
      'Floor, Move-in',
    ]);
  });

  test('a checked one is linked', async () => {
    await pressControl('checkbox', 'Wall, Move-in');
    await pressButton('Save');
    expect(listLinksOfResidence(fixture.services.database, fixture.residence.id)).toMatchObject([
      { earlierRecordId: 'wall' },
    ]);
  });
});

describe('bad input', () => {
  test('an empty bill is refused with a message', async () => {
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Add a page of the bill, or a line' })).toBeOnTheScreen();
  });

  test('Save opens the first invalid line at its field, with the cause', async () => {
    await addLine('House cleaning', '1万2千');
    await addLine('Key exchange', '15000');
    await pressButton('Save');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1万2千');
    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
    expect(screen.getByRole('alert', { name: /Use digits only/ })).toBeOnTheScreen();
  });

  test('an amount with no item is refused', async () => {
    await pressButton('Other item');
    await typeText('Amount', '500');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Enter the item, or write a memo' })).toBeOnTheScreen();
  });

  test('a double tap on Save saves the bill once', async () => {
    await addLine('House cleaning', '35000');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);
    expect(listSavedRecords(fixture)).toHaveLength(1);
  });

  test('Save during an import is refused with a message', async () => {
    await addLine('House cleaning', '35000');
    fixture.device.imageProcessor.delayMs = 60_000;
    await choosePhotos(fixture.device);
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /not added yet/ })).toBeOnTheScreen();
  });

  test('a failed write is shown and the lines stay', async () => {
    await addLine('House cleaning', '35000');
    fixture.device.databaseDriver.shouldFailWrites = true;
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /Nothing was lost/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35000');
  });
});

test('removing a line with an amount asks first', async () => {
  await addLine('House cleaning', '35000');
  await pressButton('Remove line');
  await answerDialog(fixture.device, 'Remove line');
  expect(screen.queryByText('¥35,000')).toBeNull();
});

test('unsaved lines and pages survive a restart', async () => {
  await addLine('House cleaning', '35000');
  await choosePhotos(fixture.device);
  await screen.findByRole('button', { name: /^Photo 1/ });
  await restartApp(fixture.device);
  await pressButton('Continue your bill, 1 line · 1 photo');
  expect(screen.getByRole('button', { name: 'House cleaning, Whole home, ¥35,000' })).toBeOnTheScreen();
  expect(countPhotoTiles()).toBe(1);
});

test('leaving with lines asks, and Discard deletes the draft', async () => {
  await addLine('House cleaning', '35000');
  await pressButton('Close');
  await answerDialog(fixture.device, 'Discard');
  expect(listDrafts(fixture.services.database, fixture.residence.id)).toEqual([]);
});

test.each([
  [/^Where to get advice/, '/advice'],
  [/^Make the PDF report/, '/export'],
  ['Done', '/'],
])('after saving, %s opens %s', async (buttonName, pathname) => {
  await addLine('House cleaning', '35000');
  await pressButton('Save');
  await pressButton(buttonName);
  expect(screen).toHavePathname(pathname);
});
