export interface System {
  platform: 'android' | 'ios';
  /** The API level on Android, the major version on iOS. */
  osVersion: number;
  /** The name under which the phone appears in the player while pairing. */
  deviceName: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Sets the scheme of what the system draws for the app, such as the keyboard. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /** Opens Divan's page in the system settings. */
  openAppSettings(): Promise<void>;
}
