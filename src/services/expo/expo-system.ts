import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';

import type { System } from '../system';

export const expoSystem: System = {
  getCurrentTime: () => new Date(),
  createId: () => randomUUID(),
  getLanguageCode: () => getLocales()[0].languageCode,
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  hideSplashScreen: () => hide(),
  keepScreenAwake() {
    // One tag per caller, so that the first release does not end another caller's lock.
    const tag = randomUUID();
    // Android rejects both calls while it has no activity, when there is no screen to keep awake.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
  openAppSettings: () => openSettings(),
  async dialPhoneNumber(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/\D/g, '')}`);
  },
};
