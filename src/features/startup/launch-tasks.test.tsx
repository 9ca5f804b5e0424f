import { addResidence } from '../../../test/helpers/builders';
import { createJpeg } from '../../../test/helpers/jpeg';
import { renderApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';

test.each(['ImagePicker', 'Camera', 'ImageManipulator', 'Print'])(
  'launch deletes a file that the previous process left in the %s cache directory',
  async (directoryName) => {
    const { device, services } = await createTestServices();
    addResidence(services);
    const uri = device.fileStorage.writeCacheFile(directoryName, 'jpg', createJpeg());
    await renderApp({ device });
    expect(device.fileStorage.exists(uri)).toBe(false);
  },
);
