import { test as base, expect, type BrowserContext } from '@playwright/test';
import { watchBrowserErrors } from './browserErrors';

export { expect };

interface Fixtures {
  /** Matches the error that a test provokes on purpose. Set it with `test.use`. */
  expectedBrowserError: RegExp | null;
  /** The errors of every page that the test opens. The test fails unless it ends empty. */
  browserErrors: string[];
}

export const test = base.extend<Fixtures>({
  expectedBrowserError: [null, { option: true }],

  // An automatic fixture is set up before the default context is created.
  browserErrors: [
    async ({ browser, expectedBrowserError }, provide) => {
      const errors: string[] = [];
      const watchContext = (context: BrowserContext) =>
        watchBrowserErrors(context, error => {
          if (!expectedBrowserError?.test(error)) {
            errors.push(error);
          }
        });

      browser.on('context', watchContext);
      await provide(errors);
      browser.off('context', watchContext);

      expect([...new Set(errors)], 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],
});
