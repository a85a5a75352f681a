import { mkdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { fromRoot } from '../stack/Stack';
import { testEveryTour } from './tours';

const FOLDER = fromRoot('.dev/screenshots');
const HEIGHT = 780;
const GAP = 12;

const VARIANTS = [
  { width: 360, colorScheme: 'light', swedish: false, textScale: 1 },
  { width: 360, colorScheme: 'dark', swedish: true, textScale: 1 },
  { width: 360, colorScheme: 'light', swedish: true, textScale: 1.35 },
  { width: 880, colorScheme: 'light', swedish: false, textScale: 1 },
] as const;

/** A browser has no system text size, so each text is enlarged where it stands. */
const scaleText = (page: Page, scale: number) =>
  page.locator('#root [dir="auto"], [role="dialog"] [dir="auto"]').evaluateAll((texts: HTMLElement[], by) => {
    for (const text of texts.filter((each) => !each.closest('[role="tab"]'))) text.style.zoom = String(by);
  }, scale);

async function shoot(page: Page, { width, colorScheme, swedish, textScale }: (typeof VARIANTS)[number]) {
  await page.setViewportSize({ width, height: HEIGHT });
  await page.emulateMedia({ colorScheme });
  if (swedish) await page.keyboard.press('F4');
  await page.waitForTimeout(450);
  await scaleText(page, textScale);
  const image = await page.screenshot({ style: ':focus-visible { outline: none !important }' });
  await scaleText(page, 1);
  if (swedish) await page.keyboard.press('F4');
  return image;
}

// One picture a screen: a small phone in light, in dark and Swedish, and with large text, then a tablet.
testEveryTour(
  (feature) => `screenshots of ${feature}`,
  async ({ page }, screen) => {
    const size = page.viewportSize();
    const layers = [];
    let left = 0;
    for (const variant of VARIANTS) {
      layers.push({ input: await shoot(page, variant), left, top: 0 });
      left += variant.width + GAP;
    }
    if (size) await page.setViewportSize(size);
    mkdirSync(FOLDER, { recursive: true });
    await sharp({ create: { width: left - GAP, height: HEIGHT, channels: 3, background: '#777' } })
      .composite(layers)
      .toFile(`${FOLDER}/${screen}.png`);
  },
);
