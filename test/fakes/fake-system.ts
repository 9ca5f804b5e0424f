import type { System } from '@/services/system';

export type FakeSystem = System & {
  languageCode: string | null;
  canMakeCalls: boolean;
  isSplashScreenVisible: boolean;
  /** Calls of `keepScreenAwake` that are not yet released. */
  wakeLockCount: number;
  appSettingsOpenCount: number;
  dialedPhoneNumbers: string[];
  /** The clock runs on from `time`. */
  setCurrentTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
};

export function createFakeSystem(createId: () => string): FakeSystem {
  let clockOffsetMs = 0;

  const system: FakeSystem = {
    languageCode: 'en',
    canMakeCalls: true,
    isSplashScreenVisible: true,
    wakeLockCount: 0,
    appSettingsOpenCount: 0,
    dialedPhoneNumbers: [],
    setCurrentTime(time) {
      clockOffsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      clockOffsetMs += durationMs;
    },

    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    createId,
    getLanguageCode: () => system.languageCode,
    getAppVersion: () => '1.0.0',
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    keepScreenAwake() {
      system.wakeLockCount += 1;
      return () => {
        system.wakeLockCount -= 1;
      };
    },
    async openAppSettings() {
      system.appSettingsOpenCount += 1;
    },
    async dialPhoneNumber(phoneNumber) {
      if (!system.canMakeCalls) throw new Error(`No app can open tel:${phoneNumber}`);
      system.dialedPhoneNumbers.push(phoneNumber);
    },
  };
  return system;
}
