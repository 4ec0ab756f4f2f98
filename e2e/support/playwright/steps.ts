import { expect, type Locator } from '@playwright/test';
import { captureScreen } from './captureScreen';
import type { Phone } from './phone';

type Name = string | RegExp;

/** Presses the last button with exactly `name`, which is the dialog's when one is open. */
export async function pressButton({ page }: Phone, name: Name): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Fills the text field whose label contains `label`. */
export async function fillField({ page }: Phone, label: Name, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
}

export async function chooseOption({ page }: Phone, name: Name): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function openTab({ page }: Phone, name: Name): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the More tab, in any language, then presses each of `rowNames` in turn. */
export async function openFromMore(phone: Phone, ...rowNames: Name[]): Promise<void> {
  await phone.page.getByRole('tab').last().click();
  for (const name of rowNames) await pressButton(phone, name);
}

/** Waits until `text` is visible. Screens lower in the stack stay in the page, hidden. */
export async function waitForText({ page }: Phone, text: Name): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

export async function captureOnceVisible(phone: Phone, text: Name, screenshotName: string) {
  await waitForText(phone, text);
  await captureScreen(phone, screenshotName);
}

/** Scrolls Records down, through the days that load on the way, until `target` is in view. */
export async function scrollRecordsTo({ page }: Phone, target: Locator): Promise<void> {
  await expect(async () => {
    await page.getByTestId('record-list').evaluate((list) => list.scrollBy(0, 100_000));
    await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
}
