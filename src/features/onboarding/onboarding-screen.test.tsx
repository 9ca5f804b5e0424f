import { fireEvent, screen } from 'expo-router/testing-library';

import { listResidences } from '@/database/residences';

import { advanceTime, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';

function submitName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('Residence name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));
}

test('the first launch shows the disclaimer', async () => {
  await renderApp();

  expect(screen.getByText(/gives no legal advice/)).toBeOnTheScreen();
});

test.each([
  ['only spaces', ' 　', 'Enter a name'],
  ['41 characters', 'あ'.repeat(41), 'Use 40 characters or fewer (now 41)'],
])('a name of %s is refused', async (_, name, message) => {
  await renderApp();

  submitName(name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a double tap creates one residence, with its name trimmed', async () => {
  const { device, services } = await createTestServices();
  await renderApp({ device });

  submitName(' Test Flat　');
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));
  await advanceTime(0);

  expect(listResidences(services.database)).toMatchObject([{ name: 'Test Flat' }]);
});

test('a failed save is shown and can be repeated', async () => {
  const { device } = await renderApp();
  device.databaseDriver.shouldFailWrites = true;
  submitName('Test Flat');
  expect(screen.getByRole('alert')).toHaveTextContent(/storage may be full/);

  device.databaseDriver.shouldFailWrites = false;
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByText('Test Flat')).toBeOnTheScreen();
});

test('the next launch opens the Board', async () => {
  const { device } = await renderApp();
  submitName('Test Flat');

  await restartApp(device);

  expect(screen.getByText('0 of 8 rooms recorded')).toBeOnTheScreen();
});

test('Restore from a backup opens the restore screen', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Restore from a backup' }));
  await advanceTime(0);

  expect(screen).toHavePathname('/restore');
});
