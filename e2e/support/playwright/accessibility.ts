import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** These rules concern a browser's Tab key, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=tab]';
const MIN_TARGET_SIZE_PX = 48;
/** An Animated.View has an inline opacity. A busy element is a skeleton, which pulses forever. */
const ANIMATED_VIEW_SELECTOR = 'div[style*=opacity]:not([aria-busy] *)';

/** Half-transparent text would fail the contrast rule. */
async function waitForFadesToEnd(page: Page): Promise<void> {
  await page.waitForFunction(
    (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)].every(({ style }) =>
        [0, 1].includes(Number(style.opacity)),
      ),
    ANIMATED_VIEW_SELECTOR,
  );
}

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  await waitForFadesToEnd(page);
  return page.evaluate(async (disabledRules) => {
    const { violations } = await window.axe.run(
      { exclude: '#system-ui' },
      {
        elementRef: true,
        resultTypes: ['violations'],
        rules: Object.fromEntries(disabledRules.map((id) => [id, { enabled: false }])),
      },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ element, failureSummary }) => {
          const role = element?.role ?? element?.localName;
          const name = (element?.ariaLabel ?? element?.textContent)?.slice(0, 60);
          return `${id} on ${role} "${name}": ${failureSummary?.replace(/\s+/g, ' ')}`;
        }),
      );
  }, BROWSER_ONLY_RULES);
}

/** Returns one line for each displayed control that is narrower or shorter than 48 points. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSizePx) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => {
          const size = Math.min(offsetWidth, offsetHeight);
          return size > 0 && size < minSizePx;
        })
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`,
        ),
    MIN_TARGET_SIZE_PX,
  );
}
