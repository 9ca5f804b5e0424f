import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { deleteRecords } from '@/database/records';

import { addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { advanceTime, renderApp, restartApp, waitForToast } from '../../../test/helpers/render-app';
import { createResidenceFixture } from '../../../test/helpers/residence-fixture';

async function selectJapanese(): Promise<void> {
  await pressButton('Language, English');
  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
  await advanceTime(0);
}

test('the language changes at once', async () => {
  await renderApp({ ...(await createResidenceFixture()), url: '/settings' });

  await selectJapanese();

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('the language survives a restart', async () => {
  const { device } = await renderApp({ ...(await createResidenceFixture()), url: '/settings' });
  await selectJapanese();

  await restartApp(device);

  expect(screen.getByText('キッチン')).toBeOnTheScreen();
});

test('a cleanup that fails again says so and stays pending', async () => {
  const { device, services, rooms } = await createResidenceFixture();
  deleteRecords(services.database, [addRecord(services, rooms.kitchen).id]);
  device.fileStorage.shouldFailDeletion = true;
  await renderApp({ device, url: '/settings' });

  await pressButton(/^Retry photo cleanup/);

  await waitForToast(device, 'Some files could not be deleted');
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});

test('Restore purchase reports that there is none', async () => {
  const { device } = await renderApp({ ...(await createResidenceFixture()), url: '/settings' });

  await pressButton('Restore purchase');

  await waitFor(() => expect(device.toaster.toasts).toMatchObject([{ title: 'No purchase found' }]));
});

test.each([
  ['Where to get advice', '/advice'],
  ['Privacy policy', '/privacy-policy'],
  ['Disclaimer', '/disclaimer'],
])('%s opens %s', async (name, pathname) => {
  await renderApp({ ...(await createResidenceFixture()), url: '/settings' });

  await pressButton(name);

  expect(screen).toHavePathname(pathname);
});
