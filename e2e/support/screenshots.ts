import AxeBuilder from '@axe-core/playwright';
import i18next from 'i18next';
import { initializeI18n } from '../../src/i18n/initializeI18n';
import type { Language } from '../../src/i18n/languages';
import { test as base, expect } from './test';

const SMALL_PHONE_WIDTH = 320;
const BLOCKING_IMPACTS = ['serious', 'critical'];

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
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          // React Native's autofill hints are not HTML's tokens.
          .disableRules('autocomplete-valid')
          .analyze();
        const findings = violations
          .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact!))
          .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
          );
        expect.soft(findings, `axe violations on ${name}`).toEqual([]);
      }
      await page.screenshot({
        path: `out/screenshots/${variant}/${name}.png`,
        animations: 'disabled',
      });
    });
  },
});
