import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { listLinksOfResidence } from '@/database/record-links';

import { addLink, addRecord } from '../../../test/helpers/builders';
import { pressButton, pressControl } from '../../../test/helpers/controls';
import { getAddRecordUrl, getEditRecordUrl, typeText } from '../../../test/helpers/draft-forms';
import { pickDate, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture({ moveInDate: '2023-03-28' });
});

async function openNewRecord(timePoint?: string): Promise<void> {
  await renderApp({ device: fixture.device, url: getAddRecordUrl(fixture.rooms.kitchen.id, timePoint) });
}

async function openRecord(record: { id: string }): Promise<void> {
  await renderApp({ device: fixture.device, url: getEditRecordUrl(record) });
}

async function saveAmount(amountText: string): Promise<void> {
  await openNewRecord();
  await typeText('Memo', 'Stain');
  await typeText('Claimed amount', amountText);
  await pressButton('Save');
}

function listLinkedIds(): string[] {
  return listLinksOfResidence(fixture.services.database, fixture.residence.id)
    .map((link) => link.earlierRecordId)
    .sort();
}

describe('typed input', () => {
  test.each([
    ['12000', 12000],
    ['12,000', 12000],
    ['１２，０００', 12000],
    ['¥12,000', 12000],
    ['12,000円', 12000],
    [' 12000 ', 12000],
    ['', null],
    [' 　', null],
    ['0', 0],
  ])('the amount "%s" is saved as %p', async (amountText, claimAmountYen) => {
    await saveAmount(amountText);
    expect(listSavedRecords(fixture)).toMatchObject([{ claimAmountYen }]);
  });

  test.each([
    ['12.5', /no decimal point/],
    ['-500', /Enter 0 or more/],
    ['1万2千', /Use digits only/],
    ['10000000', /up to ¥9,999,999/],
  ])('the amount "%s" blocks Save with its cause', async (amountText, expectedMessage) => {
    await saveAmount(amountText);
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(listSavedRecords(fixture)).toEqual([]);
  });

  test('Save focuses the invalid field, which scrolls it into view', async () => {
    jest.mocked(TextInput.prototype.focus).mockClear();
    await saveAmount('12.5');
    expect(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)).toMatchObject({
      props: { 'aria-label': 'Claimed amount' },
    });
  });

  test('an amount is validated on blur, not while it is typed', async () => {
    await openNewRecord();
    await typeText('Claimed amount', '12,0');
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(screen.getByLabelText('Claimed amount'), 'blur');
    expect(await screen.findByRole('alert', { name: /Check the commas/ })).toBeOnTheScreen();
  });

  test('a memo of only spaces is empty', async () => {
    await openNewRecord();
    await typeText('Memo', ' 　\n');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Add a photo or write a memo' })).toBeOnTheScreen();
  });

  test('typing a memo clears the message about missing content', async () => {
    await openNewRecord();
    await pressButton('Save');
    await typeText('Memo', 'Stain');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['markup, quotes and full-width text', `<script>&"'/ ＡＢＣ`],
    ['2,000 emoji', '😀'.repeat(2000)],
  ])('a memo of %s is stored as typed, trimmed', async (_description, memo) => {
    await openNewRecord();
    await typeText('Memo', `　${memo} `);
    await pressButton('Save');
    expect(listSavedRecords(fixture)).toMatchObject([{ memo }]);
  });

  test('a stored memo of 3,000 characters is shown in full and blocks Save', async () => {
    const memo = 'あ'.repeat(3000);
    await openRecord(addRecord(fixture.services, fixture.rooms.kitchen, { memo }));
    await pressButton('Save');
    expect(
      screen.getByRole('alert', { name: 'Use 2,000 characters or fewer (now 3,000)' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue(memo);
  });
});

describe('fields', () => {
  test('the header names the time point and the residence', async () => {
    await openNewRecord('preMoveOut');
    expect(screen.getByText('Before move-out · Test Flat')).toBeOnTheScreen();
  });

  test('a Whole-home charge is saved with its item name and date, and needs no memo', async () => {
    await openNewRecord('postBilling');
    await pressButton('Room, Kitchen');
    await pressControl('radio', 'Whole home');
    await typeText('Item', 'Key exchange');
    await pressButton(/^Date of the bill/);
    await pickDate(fixture.device, '2027-04-10');
    await pressButton('Save');
    expect(listSavedRecords(fixture)).toMatchObject([
      { roomId: null, claimItemName: 'Key exchange', billedOn: '2027-04-10' },
    ]);
  });

  test('the item name of a move-in record can be cleared and typed again', async () => {
    await openRecord(addRecord(fixture.services, fixture.rooms.kitchen, { claimItemName: 'Floor' }));
    await typeText('Item', '');
    expect(screen.getByLabelText('Item')).toBeOnTheScreen();
  });

  test('an invalid amount still blocks Save after a change of time point', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    await typeText('Claimed amount', '12.5');
    await pressControl('radio', 'After billing');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /no decimal point/ })).toBeOnTheScreen();
  });

  test('choosing a room that lacks the part clears the part', async () => {
    await openNewRecord();
    await pressButton('Part, Not set');
    await pressControl('radio', 'Sink');
    await pressButton('Room, Kitchen');
    await pressControl('radio', 'Bedroom');
    expect(screen.getByRole('button', { name: 'Part, Not set' })).toBeOnTheScreen();
  });

  test('Photo only clears the severity', async () => {
    await openRecord(
      addRecord(fixture.services, fixture.rooms.kitchen, { symptom: 'dirt', severity: 'high' }),
    );
    await pressControl('radio', 'Photo only');
    expect(screen.getByRole('radio', { name: 'High' })).not.toBeChecked();
  });

  test('a hint appears while the date of a photo does not fit the time point', async () => {
    await openRecord(
      addRecord(fixture.services, fixture.rooms.kitchen, { photos: [{ takenAt: '2027-03-24T14:05:00' }] }),
    );
    expect(screen.getByText(/Is Move-in the right time point/)).toBeOnTheScreen();
    await pressControl('radio', 'Before move-out');
    expect(screen.queryByText(/the right time point/)).toBeNull();
  });
});

describe('links', () => {
  test('"Same spot as" links a Before-move-out record to one move-in record', async () => {
    const { services, rooms } = fixture;
    const floor = addRecord(services, rooms.kitchen, { roomPart: 'floor' });
    const wall = addRecord(services, rooms.kitchen, { roomPart: 'wall' });
    const record = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
    addLink(services, record, floor);
    await openRecord(record);
    await pressButton('Same spot as, Move-in');
    await pressControl('radio', /^Wall/);
    await pressButton('Save');
    expect(listLinkedIds()).toEqual([wall.id]);
  });

  test('"Not linked" removes the link', async () => {
    const { services, rooms } = fixture;
    const record = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
    addLink(services, record, addRecord(services, rooms.kitchen));
    await openRecord(record);
    await pressButton(/^Same spot as/);
    await pressControl('radio', 'Not linked');
    await pressButton('Save');
    expect(listLinkedIds()).toEqual([]);
  });

  test('an After-billing record links to several earlier records', async () => {
    const { services, rooms } = fixture;
    const floor = addRecord(services, rooms.kitchen, { roomPart: 'floor' });
    const wall = addRecord(services, rooms.kitchen, { roomPart: 'wall', timePoint: 'preMoveOut' });
    await openRecord(addRecord(services, rooms.kitchen, { timePoint: 'postBilling' }));
    await pressButton(/^Related records/);
    await pressControl('checkbox', /^Floor/);
    await pressControl('checkbox', /^Wall/);
    await pressButton('Done');
    await pressButton('Save');
    expect(listLinkedIds()).toEqual([floor.id, wall.id].sort());
  });

  test('"Add charge" opens the editor linked to its record, with the same part', async () => {
    const { device, services, rooms } = fixture;
    const floor = addRecord(services, rooms.kitchen, { roomPart: 'floor' });
    await renderApp({
      device,
      url: `${getAddRecordUrl(rooms.kitchen.id, 'postBilling')}&earlierRecordId=${floor.id}`,
    });
    expect(screen.getByRole('button', { name: 'Related records, Move-in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Part, Floor' })).toBeOnTheScreen();
  });

  test('a hint warns that a move removes the link from a later record', async () => {
    const { services, rooms } = fixture;
    const record = addRecord(services, rooms.kitchen);
    addLink(services, addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' }), record);
    await openRecord(record);
    await pressControl('radio', 'Before move-out');
    expect(screen.getByText('Saving here removes the link with 1 other record.')).toBeOnTheScreen();
  });

  test('a hint warns that a move removes the link to an earlier record', async () => {
    const { services, rooms } = fixture;
    const record = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
    addLink(services, record, addRecord(services, rooms.kitchen));
    await openRecord(record);
    await pressControl('radio', 'Move-in');
    expect(screen.getByText('Saving here removes the link with 1 other record.')).toBeOnTheScreen();
  });
});
