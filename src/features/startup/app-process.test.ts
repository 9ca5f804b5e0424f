import { createFakeDevice } from '../../../test/helpers/fake-device';
import { createJpeg } from '../../../test/helpers/jpeg';
import { getAppProcess } from './app-process';

test('a recreated activity gets the services of the running process', async () => {
  const deviceServices = createFakeDevice().getServices();
  const firstResult = await getAppProcess(deviceServices).start();
  const secondResult = await getAppProcess(deviceServices).start();
  expect(secondResult._unsafeUnwrap()).toBe(firstResult._unsafeUnwrap());
});

test('a recreated activity keeps the files that the picker is delivering', async () => {
  const device = createFakeDevice();
  const deviceServices = device.getServices();
  await getAppProcess(deviceServices).start();
  const uri = device.fileStorage.writeCacheFile('ImagePicker', 'jpg', createJpeg());
  await getAppProcess(deviceServices).start();
  expect(device.fileStorage.exists(uri)).toBe(true);
});
