import { test as baseTest } from '@playwright/test';
import { launchPhone, type Phone, type PhoneOptions } from './phone';

export { expect } from '@playwright/test';
export * from '../builders';
export { captureScreen } from './captureScreen';
export { SMALL_VIEWPORT, type Phone } from './phone';
export { getSeededMember } from './seededMembers';
export * from './steps';

interface Fixtures {
  /** Opens one more phone, with its own disk. An uncaught error on it fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provideFixture, testInfo) {
    const phones: Phone[] = [];
    await provideFixture(async (options = {}) => {
      const phone = await launchPhone(browser, process.env.TEST_PREVIEW_URL ?? '', options);
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath(`phone-${index + 1}.png`);
        await page.screenshot({ path });
        testInfo.attachments.push({ name: `phone-${index + 1}`, path, contentType: 'image/png' });
      }
      await page.context().close();
    }
    phones.forEach((phone) => phone.assertNoPageErrors());
  },
});
