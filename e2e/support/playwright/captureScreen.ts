import { expect, type Page, type ViewportSize } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findAccessibilityViolations, findSmallTargets } from './accessibility';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT, type Phone } from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SCREENSHOT_ATTEMPTS = 6;

interface Appearance {
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

const VARIANTS: (Appearance & { id: string; isAudited?: true })[] = [
  { id: 'light', colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 1, isAudited: true },
  { id: 'dark', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: 1, isAudited: true },
  { id: 'small-dark', colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { id: 'small-light', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { id: 'font-200', colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 2 },
];

async function applyAppearance(page: Page, { colorScheme, viewport, fontScale }: Appearance) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.phone.setFontScale(scale), fontScale);
}

/** Repeats until two pictures in a row are equal. A spinner never settles, hence the limit. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let screenshot = await page.screenshot({ animations: 'disabled' });
  for (let attemptCount = 1; attemptCount < MAX_SCREENSHOT_ATTEMPTS; attemptCount++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function writeContactSheet(page: Page, name: string, figures: string[]) {
  const sheet = await page.context().newPage();
  await sheet.setContent(`
    <body style="margin:0;font:600 14px sans-serif;color:#fff">
      <main style="display:inline-flex;gap:16px;padding:16px;background:#59636e">${figures.join('')}</main>
    </body>`);
  await sheet.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await sheet.close();
}

/**
 * Writes the current screen in each variant to `screenshots/variants/`, and all of them side by
 * side to `screenshots/<name>.png`. Fails the test on a page error, and at its end on a serious or
 * critical accessibility violation or a small target. Leaves the phone's theme and size as they were.
 */
export async function captureScreen({ page, assertNoPageErrors }: Phone, name: string) {
  const variantDirectory = path.join(OUTPUT_DIRECTORY, 'variants');
  await mkdir(variantDirectory, { recursive: true });
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const viewport = page.viewportSize() ?? REGULAR_VIEWPORT;
  const figures: string[] = [];
  const violations = new Set<string>();

  // A pointer left on a button would show its hover state, which a phone does not have.
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    await applyAppearance(page, variant);
    const screenshot = await takeSettledScreenshot(page);
    await writeFile(path.join(variantDirectory, `${name}.${variant.id}.png`), screenshot);
    const source = `data:image/png;base64,${screenshot.toString('base64')}`;
    figures.push(
      `<div>${variant.id}<br><img width="${variant.viewport.width}" src="${source}"></div>`,
    );
    if (variant.isAudited) {
      (await findAccessibilityViolations(page)).forEach((line) => violations.add(line));
      (await findSmallTargets(page)).forEach((line) => violations.add(line));
    }
  }
  await applyAppearance(page, { colorScheme: isDark ? 'dark' : 'light', viewport, fontScale: 1 });
  await writeContactSheet(page, name, figures);

  assertNoPageErrors();
  expect.soft([...violations], `accessibility violations on ${name}`).toEqual([]);
}
