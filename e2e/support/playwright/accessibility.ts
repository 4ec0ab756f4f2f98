import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** These rules concern a browser's Tab key, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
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
