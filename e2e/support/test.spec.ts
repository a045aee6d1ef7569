import { API_URL } from './addresses';
import { expect, test } from './test';

/** Waits for an error that contains `text`, then empties `errors` so that the test passes. */
async function consumeError(errors: string[], text: string) {
  await expect.poll(() => errors).toEqual([expect.stringContaining(text)]);
  errors.length = 0;
}

test('a console error is recorded', async ({ page, browserErrors }) => {
  await page.evaluate(() => console.error('Invalid prop'));

  await consumeError(browserErrors, 'Console error: Invalid prop');
});

test('an uncaught exception in a second context is recorded', async ({
  browser,
  browserErrors,
}) => {
  const otherPhone = await browser.newPage();

  await otherPhone.setContent('<script>throw new Error("No row")</script>');

  await consumeError(browserErrors, 'Uncaught exception: Error: No row');
  await otherPhone.close();
});

test('a request that no route matches is recorded', async ({
  page,
  browserErrors,
}) => {
  await page.goto(`${API_URL}/unknown`);

  await consumeError(browserErrors, `No handler for GET ${API_URL}/unknown`);
});
