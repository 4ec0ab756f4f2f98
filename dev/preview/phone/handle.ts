import type { FakeDevice } from '../../fakes';
import type { SettingsOverrides } from '../../fakes/settings';

/** How the control panel, Playwright and benchmarks reach the phone: `window.phone`. */
export interface PhoneHandle {
  device: FakeDevice;
  /** Puts the disk into the signed-in state. It takes effect at the next start of the app. */
  installSession(session: {
    apiUrl: string;
    token: string;
    facilityId?: string;
    hasConsented?: boolean;
  }): Promise<unknown>;
  /** Replaces all settings by the defaults of a test phone, with `overrides` on top. */
  resetSettings(overrides: SettingsOverrides): void;
  setFontScale(fontScale: number): void;
  startApp(): void;
  /** Removes the app's data and the phone's settings, and reloads. */
  erasePhone(): Promise<void>;
}

declare global {
  interface Window {
    phone: PhoneHandle;
    /** Set by the control panel, and called by the phone in its iframe after each load. */
    onPhoneLoaded?(phone: PhoneHandle): void;
  }
}
