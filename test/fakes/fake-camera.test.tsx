import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { CameraHandle } from '@/services/camera';

import { createFakeDevice } from '../helpers/fake-device';
import type { FakeDevice } from './fake-device';

async function mountCamera({ camera }: FakeDevice): Promise<CameraHandle> {
  const ref = createRef<CameraHandle>();
  render(
    <camera.View ref={ref} style={null} isTorchOn={false} zoom={0} onReady={jest.fn()} onError={jest.fn()} />,
  );
  await act(async () => {});
  if (ref.current === null) throw new Error('camera.View did not set its ref');
  return ref.current;
}

test('two shots have different content', async () => {
  const device = createFakeDevice();
  const camera = await mountCamera(device);

  const firstShot = device.fileStorage.readFile(await camera.takePicture());
  const secondShot = device.fileStorage.readFile(await camera.takePicture());

  expect(firstShot).not.toEqual(secondShot);
});

test('a capture rejects while another is running', async () => {
  const camera = await mountCamera(createFakeDevice());

  const [, secondCapture] = await Promise.allSettled([camera.takePicture(), camera.takePicture()]);

  expect(secondCapture.status).toBe('rejected');
});
