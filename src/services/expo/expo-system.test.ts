import { openURL } from 'expo-linking';

import { expoSystem } from './expo-system';

const mockActiveTags = new Set<string>();

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({}));

test("getLanguageCode returns the user's first language", () => {
  expect(expoSystem.getLanguageCode()).toBe('ja');
});

test('getAppVersion returns the version of the app config', () => {
  expect(expoSystem.getAppVersion()).toBe('1.2.3');
});

test("releasing one keep-awake lock leaves another caller's lock active", () => {
  const releaseFirstLock = expoSystem.keepScreenAwake();
  expoSystem.keepScreenAwake();
  releaseFirstLock();
  expect(mockActiveTags.size).toBe(1);
});

test('dialPhoneNumber opens a tel URL of digits only', async () => {
  await expoSystem.dialPhoneNumber('0570-078374');
  expect(openURL).toHaveBeenCalledWith('tel:0570078374');
});
