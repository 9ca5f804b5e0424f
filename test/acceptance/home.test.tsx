import { fireEvent, screen } from 'expo-router/testing-library';

import { addRecord } from '../helpers/builders';
import { answerDialog, renderApp } from '../helpers/render-app';
import { createResidenceFixture } from '../helpers/residence-fixture';

test('check 1: after onboarding, the Board shows 8 rooms, all Unrecorded, and 0% coverage', async () => {
  await renderApp();

  fireEvent.changeText(screen.getByLabelText('Residence name'), 'Test Flat');
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByText('Test Flat')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, Unrecorded, 0 records$/ })).toHaveLength(8);
  expect(screen.queryByText('Recorded')).not.toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('check 5: the Ledger totals After-billing claims of ¥12,000 and ¥3,500 as ¥15,500', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen, { claimAmountYen: 900 });
  addRecord(services, rooms.living, { timePoint: 'postBilling', claimAmountYen: 12_000 });
  addRecord(services, rooms.bath, { timePoint: 'postBilling', claimAmountYen: 3500 });
  await renderApp({ device, url: '/ledger' });

  fireEvent.press(screen.getByRole('radio', { name: 'After billing' }));

  expect(await screen.findByRole('heading', { name: /^After billing/ })).toHaveTextContent(/¥15,500/);
  expect(screen.queryByText('¥900')).not.toBeOnTheScreen();
});

test('check 10: a failed file deletion shows as 1 pending cleanup, which Retry clears', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen, { symptom: 'scratch' });
  const photoDirectoryUri = services.fileStorage.getDocumentUri('photos');
  device.fileStorage.shouldFailDeletion = true;
  await renderApp({ device, url: '/ledger' });

  fireEvent.press(await screen.findByRole('button', { name: /^Scratch, Kitchen/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete record' }));
  await answerDialog(device, 'Delete');
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Settings'));
  const retryButton = await screen.findByRole('button', { name: 'Retry photo cleanup, 1 pending' });
  expect(device.fileStorage.listFilePaths(photoDirectoryUri)).toHaveLength(1);

  device.fileStorage.shouldFailDeletion = false;
  fireEvent.press(retryButton);
  expect(await screen.findByRole('button', { name: 'Retry photo cleanup, None pending' })).toBeOnTheScreen();
  expect(device.fileStorage.listFilePaths(photoDirectoryUri)).toEqual([]);
});
