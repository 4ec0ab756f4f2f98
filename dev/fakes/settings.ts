import type { PurchaseResult } from '../../src/device/billing';
import type { LocationFix } from '../../src/device/location';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';
import type { LocaleSettings } from '../../src/device/system';
import { createObservable, type Observable } from './observable';

/** What the user does at a system prompt. `ask` leaves the prompt open for `answerPrompt`. */
export type PromptAnswer = 'allow' | 'deny' | 'block' | 'ask';

export type Position = Omit<LocationFix, 'capturedAt'>;

/** The state of a fake phone outside the app. It is plain JSON and survives an app restart. */
export interface PhoneSettings {
  isOnline: boolean;
  isKeychainLocked: boolean;
  isDiskFull: boolean;
  /** The phone's clock minus the real time. */
  clockOffsetMs: number;
  documentsDirectoryVersion: number;
  permissions: Record<PermissionName, PermissionStatus>;
  promptAnswer: PromptAnswer;
  /** Null when the phone gets no fix. */
  position: Position | null;
  fixDelayMs: number;
  locale: LocaleSettings;
  /** The URL of the picture in front of the preview's camera. Null shows a drawn scene. */
  cameraPictureUrl: string | null;
  isCameraBroken: boolean;
  purchaseStatus: PurchaseResult['status'];
  latestReceipt: string | null;
}

export type SettingsOverrides = Partial<Omit<PhoneSettings, 'permissions'>> & {
  permissions?: Partial<PhoneSettings['permissions']>;
};

export type Settings = Observable<PhoneSettings>;

export const DEFAULT_POSITION: Position = { lat: 53.54132, lng: 9.98414, accuracyM: 8 };

/** Defaults to a healthy phone that is online, with every permission granted. */
export function createSettings(overrides: SettingsOverrides = {}): Settings {
  return createObservable<PhoneSettings>({
    isOnline: true,
    isKeychainLocked: false,
    isDiskFull: false,
    clockOffsetMs: 0,
    documentsDirectoryVersion: 1,
    promptAnswer: 'allow',
    position: DEFAULT_POSITION,
    fixDelayMs: 0,
    locale: { languageTags: ['en-GB'], uses24HourClock: true },
    cameraPictureUrl: null,
    isCameraBroken: false,
    purchaseStatus: 'purchased',
    latestReceipt: null,
    ...overrides,
    permissions: { camera: 'granted', location: 'granted', ...overrides.permissions },
  });
}
