export type System = {
  getCurrentTime(): Date;
  /** Returns a UUID. */
  createId(): string;
  /** ISO 639-1, for example `ja`. */
  getLanguageCode(): string | null;
  getAppVersion(): string;
  hideSplashScreen(): void;
  /** Prevents the screen from locking until the returned function is called. */
  keepScreenAwake(): () => void;
  openAppSettings(): Promise<void>;
  /** Opens the dialer. Rejects on a device that cannot make calls. */
  dialPhoneNumber(phoneNumber: string): Promise<void>;
};
