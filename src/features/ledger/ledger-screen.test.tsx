import { fireEvent, screen } from 'expo-router/testing-library';

import { addLink, addRecord } from '../../../test/helpers/builders';
import { advanceTime, answerDialog, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { LEDGER_PAGE_SIZE } from './load-ledger';

async function renderLedger(fixture: ResidenceFixture): Promise<void> {
  await renderApp({ device: fixture.device, url: '/ledger' });
  await advanceTime(100);
}

async function renderBill(): Promise<ResidenceFixture> {
  const fixture = await createResidenceFixture();
  const { services, residence, rooms } = fixture;
  const charge = { timePoint: 'postBilling' as const, photos: [] };
  const scratch = addRecord(services, rooms.living, { symptom: 'scratch' });
  addRecord(services, residence, { ...charge, claimItemName: 'Cleaning', claimAmountYen: 35_000 });
  const repair = addRecord(services, rooms.living, {
    ...charge,
    claimItemName: 'Repair',
    claimAmountYen: 18_000,
  });
  addLink(services, repair, scratch);
  await renderLedger(fixture);
  return fixture;
}

async function renderManyRecords(recordCount: number): Promise<void> {
  const fixture = await createResidenceFixture();
  for (let index = 0; index < recordCount; index += 1) {
    addRecord(fixture.services, fixture.rooms.kitchen, { claimItemName: `Item ${index}`, photos: [] });
  }
  await renderLedger(fixture);
}

async function searchLedger(searchText: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(screen.getByLabelText('Search records'), searchText);
  await advanceTime(100);
}

test('with no records, the Ledger says so', async () => {
  await renderLedger(await createResidenceFixture());

  expect(screen.getByText('No records yet')).toBeOnTheScreen();
});

test('a time point with no amounts totals a dash', async () => {
  await renderBill();

  expect(screen.getByRole('heading', { name: /^Move-in/ })).toHaveTextContent(/–$/);
});

test('a row names its room, amount and links, and opens the editor', async () => {
  await renderBill();

  fireEvent.press(screen.getByRole('button', { name: 'Repair, Living room, ¥18,000, 1 linked record' }));
  await advanceTime(0);

  expect(screen).toHavePathname('/record-editor');
});

test('a search totals only the matching records', async () => {
  await renderBill();

  await searchLedger('ＬＩＶＩＮＧ');

  expect(screen.getByRole('heading', { name: /^After billing, 1 match/ })).toHaveTextContent(/¥18,000/);
  expect(screen.queryByText('Cleaning')).not.toBeOnTheScreen();
});

test('closing the search shows every record again', async () => {
  await renderBill();
  await searchLedger('%');
  expect(screen.getByText('No matching records')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Close search' }));

  expect(await screen.findByText('Cleaning')).toBeOnTheScreen();
});

test('a search with no match in one time point offers the others', async () => {
  await renderBill();
  fireEvent.press(screen.getByRole('radio', { name: 'Move-in' }));
  await searchLedger('clean');

  fireEvent.press(screen.getByRole('button', { name: 'Search all time points' }));

  expect(await screen.findByText('Cleaning')).toBeOnTheScreen();
});

test('several selected records are deleted together', async () => {
  const { device } = await renderBill();
  fireEvent(screen.getByRole('button', { name: /^Repair/ }), 'longPress');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Cleaning/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await answerDialog(device, 'Delete');
  await advanceTime(100);

  expect(screen.queryByRole('heading', { name: /^After billing/ })).not.toBeOnTheScreen();
  expect(screen.getByText('Scratch')).toBeOnTheScreen();
});

test('changing the filter ends the selection', async () => {
  await renderBill();
  fireEvent(screen.getByRole('button', { name: /^Repair/ }), 'longPress');

  fireEvent.press(screen.getByRole('radio', { name: 'Move-in' }));

  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});

test('the next page loads when the end of the first is near', async () => {
  // The list of the test harness is tall enough for this many rows.
  await renderManyRecords(LEDGER_PAGE_SIZE + 2);

  expect(await screen.findByText(`Item ${LEDGER_PAGE_SIZE + 1}`)).toBeOnTheScreen();
});

test('the number of mounted rows does not depend on the record count', async () => {
  await renderManyRecords(200);
  const rowCount = screen.getAllByText(/^Item /).length;
  screen.unmount();

  await renderManyRecords(2000);

  expect(screen.getAllByText(/^Item /)).toHaveLength(rowCount);
});
