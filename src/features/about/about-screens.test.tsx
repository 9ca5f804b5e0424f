import { fireEvent, screen } from 'expo-router/testing-library';

import { addResidence } from '../../../test/helpers/builders';
import { renderApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';

async function openScreen(url) {
  const { device, services } = await createTestServices();
  addResidence(services);
  return renderApp({ device, url });
}

test('an advice desk is dialed with one tap', async () => {
  const { device } = await openScreen('/advice');
  fireEvent.press(screen.getByRole('button', { name: /^Call Consumer Hotline/ }));
  expect(device.system.dialedPhoneNumbers).toEqual(['188']);
});

test('a device that cannot make calls shows the number to dial', async () => {
  const { device } = await openScreen('/advice');
  device.system.canMakeCalls = false;
  fireEvent.press(screen.getByRole('button', { name: /0570-078374$/ }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/Dial 0570-078374 from a phone/);
});

test('an English user can read the Japanese original of the privacy policy', async () => {
  await openScreen('/privacy-policy');
  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
  expect(screen.getByRole('heading', { name: '保存する情報' })).toBeOnTheScreen();
});
