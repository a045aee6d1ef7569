import i18next from 'i18next';
import { initializeI18n } from '../../src/i18n/initializeI18n';
import type { Language } from '../../src/i18n/languages';
import { checkAccessibility } from './axe';
import { test as base } from './test';

const SMALL_PHONE_WIDTH = 320;

interface ScreenshotFixtures {
  /** Translates a key into the project's language, for locators. */
  t: typeof i18next.t;
  /** Whether to use long names and CHF 999’999.99. */
  usesExtremeData: boolean;
  /** Writes out/screenshots/<variant>/<name>.png, and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) => {
    initializeI18n(locale!.slice(0, 2) as Language);
    await provide(i18next.t);
  },

  usesExtremeData: async ({ viewport }, provide) => {
    await provide(viewport!.width === SMALL_PHONE_WIDTH);
  },

  captureScreen: async ({ page, usesExtremeData }, provide, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provide(async name => {
      await page.evaluate(async () => {
        await document.fonts.ready;
        await Promise.allSettled(
          [...document.images].map(image => image.decode()),
        );
      });
      // The small variants have the same roles, labels and colours as the light one.
      if (!usesExtremeData) {
        await checkAccessibility(page, name);
      }
      await page.screenshot({
        path: `out/screenshots/${variant}/${name}.png`,
        animations: 'disabled',
      });
    });
  },
});
