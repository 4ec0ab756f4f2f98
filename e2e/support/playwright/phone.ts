import { expect, type Browser, type Page, type ViewportSize } from '@playwright/test';
import { toBuffer as renderQrCode } from 'qrcode';
import type { FakeDevice } from '../../../dev/fakes';
import type { SettingsOverrides } from '../../../dev/fakes/settings';
import type {} from '../../../dev/preview/phone/handle';
import type { PermissionName, PermissionStatus } from '../../../src/device/permissions';
import { getServerAddresses } from '../serverLauncher';
import type { TestMember } from '../teams';
import { getSeededMember } from './seededMembers';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

export interface PhoneOptions extends SettingsOverrides {
  /** A member from the builders, or the role of a seeded login. Default: signed out. */
  member?: TestMember | Parameters<typeof getSeededMember>[0];
  /** Default: the member's facility. Null starts at the facility picker. */
  facilityId?: string | null;
  hasConsented?: boolean;
  hasBilling?: boolean;
  theme?: 'light' | 'dark';
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** A BCP 47 tag. */
  language?: string;
  /** Runs before the app starts, for example to fill storage. */
  preparePhone?(phone: Phone): Promise<unknown>;
}

export type Phone = ReturnType<typeof createPhone>;

function createPhone(page: Page) {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  /** Runs `callback` in the browser, so it can use nothing but the fake device and `argument`. */
  async function runOnDevice<Result, Argument = undefined>(
    callback: (device: FakeDevice, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return page.evaluate(`(${callback})(window.phone.device, ${JSON.stringify(argument)})`);
  }

  const updateSettings = (changes: Omit<SettingsOverrides, 'permissions'>) =>
    runOnDevice((device, values) => device.settings.update(values), changes);

  /** Puts a PNG or JPEG in front of the camera. Null restores the drawn scene. */
  const setCameraPicture = (picture: Buffer | null) =>
    updateSettings({
      cameraPictureUrl: picture && `data:image/png;base64,${picture.toString('base64')}`,
    });

  async function waitForApp() {
    await page.waitForFunction(() => window.phone?.device.system.isLaunchScreenVisible() === false);
  }

  return {
    page,
    pageErrors,
    runOnDevice,
    updateSettings,
    setCameraPicture,
    waitForApp,
    /** Holds a QR code in front of the camera until the next `setCameraPicture`. */
    showQrCode: async (content: string) =>
      setCameraPicture(await renderQrCode(content, { width: 480, margin: 14 })),
    setOnline: (isOnline: boolean) => updateSettings({ isOnline }),
    setTime: (time: Date) => updateSettings({ clockOffsetMs: time.getTime() - Date.now() }),
    advanceClockBy: (durationMs: number) =>
      runOnDevice((device, value) => device.clock.advanceBy(value), durationMs),
    setPermission: (name: PermissionName, status: PermissionStatus) =>
      runOnDevice((device, values) => device.permissions.setStatus(values.name, values.status), {
        name,
        status,
      }),
    /** Waits for the item at `index` of this launch's shares; the default is the latest. */
    async readSharedFile(index = -1) {
      await page.waitForFunction(
        (itemIndex) => window.phone.device.shareSheet.getSharedItems().at(itemIndex),
        index,
      );
      const item = await page.evaluate((itemIndex) => {
        const { fileName, mimeType, bytes } = window.phone.device.shareSheet
          .getSharedItems()
          .at(itemIndex)!;
        return { fileName, mimeType, bytes };
      }, index);
      const bytes = Buffer.from(item.bytes);
      return { ...item, bytes, text: bytes.toString() };
    },
    /** Kills the app and starts it again, with the same disk and settings. */
    async reload() {
      await page.reload();
      await waitForApp();
    },
    assertNoPageErrors: () => expect(pageErrors.map(({ stack }) => stack)).toEqual([]),
  };
}

/** Opens the preview at `previewUrl` in a new browser context, and starts the app. */
export async function launchPhone(
  browser: Browser,
  previewUrl: string,
  {
    member: memberOrRole,
    facilityId: givenFacilityId,
    hasConsented = true,
    hasBilling = true,
    theme = 'light',
    viewport = REGULAR_VIEWPORT,
    deviceScaleFactor = 1,
    language = 'en-GB',
    preparePhone,
    ...settings
  }: PhoneOptions,
): Promise<Phone> {
  const { apiUrl } = await getServerAddresses();
  const context = await browser.newContext({
    colorScheme: theme,
    deviceScaleFactor,
    locale: language,
    timezoneId: 'Europe/Berlin',
    viewport,
  });
  const page = await context.newPage();
  const phone = createPhone(page);
  const query = new URLSearchParams({ app: '', paused: '', api: apiUrl });
  if (!hasBilling) query.set('no-billing', '');

  await page.goto(`${previewUrl}?${query}`);
  try {
    await page.waitForFunction(() => window.phone);
    const member = typeof memberOrRole === 'string' ? getSeededMember(memberOrRole) : memberOrRole;
    if (member) {
      const facilityId =
        givenFacilityId === null ? undefined : (givenFacilityId ?? member.facilityId);
      const session = { apiUrl, token: member.token, facilityId, hasConsented };
      await page.evaluate((values) => window.phone.installSession(values), session);
    }
    await page.evaluate((values) => window.phone.resetSettings(values), {
      locale: { languageTags: [language], uses24HourClock: true },
      ...settings,
    });
    await preparePhone?.(phone);
    await page.evaluate(() => window.phone.startApp());
    await phone.waitForApp();
  } finally {
    // A page error explains a failed start better than the timeout that follows it.
    phone.assertNoPageErrors();
  }
  return phone;
}
