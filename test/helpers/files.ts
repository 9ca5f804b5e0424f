import type { FakeDevice } from '../fakes/fake-device';
import type { TestServices } from './test-services';

/** Returns the names of the files in one subdirectory of the document directory. */
export function listDocumentFiles({ device }: Pick<TestServices, 'device'>, directoryName: string): string[] {
  return device.fileStorage.listFilePaths(device.fileStorage.getDocumentUri(directoryName));
}

export function listCacheFiles({ fileStorage }: FakeDevice): string[] {
  return fileStorage.listFilePaths(fileStorage.getCacheUri(''));
}
