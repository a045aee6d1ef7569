import { test as base } from '../support/screenshots';

export const LONG_CREDITOR_NAME =
  'Elektrizitätsversorgungsgenossenschaft Oberlindau und Umgebung';
export const MAX_AMOUNT = '999999.99';

interface PaymentFixtures {
  /** Clicks the topmost button whose name is `name`. */
  clickButton(name: string | RegExp): Promise<void>;
  clickTab(name: string): Promise<void>;
  /** Captures the screen once `text` is visible and has stopped moving. */
  captureWithText(name: string, text: string): Promise<void>;
}

export const test = base.extend<PaymentFixtures>({
  clickButton: ({ page }, provide) =>
    provide(name =>
      page.getByRole('button', { name, exact: true }).last().click(),
    ),
  clickTab: ({ page }, provide) =>
    provide(name => page.getByRole('tab', { name }).click()),
  captureWithText: ({ page, captureScreen }, provide) =>
    provide(async (name, text) => {
      await page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .scrollIntoViewIfNeeded();
      await captureScreen(name);
    }),
});
