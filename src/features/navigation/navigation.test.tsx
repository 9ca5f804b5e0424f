import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { addResidence } from '../../../test/helpers/builders';
import { renderApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';

async function createResidenceDevice() {
  const { device, services } = await createTestServices();
  addResidence(services);
  return device;
}

/** Opens the bulk import screen while its query fails. */
async function openFailingScreen() {
  const device = await createResidenceDevice();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  device.databaseDriver.onStatement = (sql) => {
    if (sql.includes('cross join')) throw new Error('disk I/O error');
  };
  await renderApp({ device, url: '/photo-import' });
  await screen.findByText('This screen could not be shown');
  return device;
}

test.each([
  '/no-such-page',
  '/record-editor?recordId=deleted',
  '/room/deleted',
  '/photo-viewer?photoIds=deleted&photoId=deleted',
  '/compare?firstPhotoId=deleted',
  '/capture?retakeRecordId=deleted',
  '/residence?residenceId=deleted',
])('the deep link %s shows a way back to the Board', async (url) => {
  await renderApp({ device: await createResidenceDevice(), url });
  fireEvent.press(await screen.findByRole('button', { name: 'Go to the Board' }));
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a deep link before onboarding opens Onboarding', async () => {
  await renderApp({ url: '/ledger' });
  expect(screen).toHavePathname('/onboarding');
});

test('the user can leave a screen that crashed', async () => {
  await openFailingScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a screen that crashed renders again on retry', async () => {
  const device = await openFailingScreen();
  device.databaseDriver.onStatement = () => {};
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Already have photos?')).toBeOnTheScreen();
});
