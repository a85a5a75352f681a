import { AxeBuilder } from '@axe-core/playwright';
import { motion, size } from '@hourwell/theme';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { testEveryTour } from './tours';

async function seriousFindings(axe: AxeBuilder) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Switches and the header's back button are left out: on a phone they are the platform's own. */
const smallTargets = (page: Page) =>
  page
    .locator(
      ':is([role=button], [role=tab], [role=radio], [role=checkbox], input):not([role=switch], [aria-hidden=true] *)',
    )
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], least) =>
        targets
          .filter(
            ({ offsetWidth, offsetHeight, ariaLabel }) =>
              Math.min(offsetWidth, offsetHeight) < least && !ariaLabel?.endsWith('back'),
          )
          .map(
            (target) =>
              `${target.ariaLabel ?? target.innerText}: ${target.offsetWidth} × ${target.offsetHeight}`,
          ),
      size.touch,
    );

testEveryTour(
  (feature) => `the screens of ${feature} are accessible in light and dark`,
  async ({ page }, screen) => {
    await page.waitForTimeout(motion.normal);
    expect.soft(await seriousFindings(new AxeBuilder({ page })), screen).toEqual([]);
    expect.soft(await smallTargets(page), `${screen}: touch targets`).toEqual([]);
    expect
      .soft(
        await page.locator('svg[viewBox="0 0 24 24"]:not([aria-hidden=true])').count(),
        `${screen}: icons read out`,
      )
      .toBe(0);

    await page.emulateMedia({ colorScheme: 'dark' });
    expect
      .soft(await seriousFindings(new AxeBuilder({ page }).withRules('color-contrast')), `${screen}, dark`)
      .toEqual([]);
    await page.emulateMedia({ colorScheme: 'light' });
  },
);
