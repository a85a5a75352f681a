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

/** Tells the app of the system's text size, so that it lays itself out for it. */
const setFontScale = (page: Page, scale: number) =>
  page.evaluate((fontScale) => {
    document.documentElement.dataset.fontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, String(scale));

/** Enlarges each text as a phone does, apart from the tab bar's. The result holds their styles from before. */
const enlargeTexts = (page: Page, scale: number) =>
  page.evaluateHandle((by) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
      .filter((text) => !text.closest('#panel, [role="tab"], [role="tablist"] + :last-child > button'))
      .map((text) => ({ text, before: text.style.cssText, computed: getComputedStyle(text) }));
    for (const { text, computed } of texts)
      for (const size of ['lineHeight', 'fontSize'] as const)
        text.style[size] = `${parseFloat(computed[size]) * by}px`;
    return texts;
  }, scale);

async function shoot(page: Page, { width, colorScheme, swedish, textScale }: (typeof VARIANTS)[number]) {
  await page.setViewportSize({ width, height: HEIGHT });
  await page.emulateMedia({ colorScheme });
  await setFontScale(page, textScale);
  if (swedish) await page.keyboard.press('F4');
  await page.waitForTimeout(450);
  const enlarged = await enlargeTexts(page, textScale);
  const image = await page.screenshot({ style: ':focus-visible { outline: none !important }' });
  await enlarged.evaluate((texts) => texts.forEach(({ text, before }) => (text.style.cssText = before)));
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
