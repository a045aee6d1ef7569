import { getButton, openTab } from '../actions/accounts';
import { test as base } from './commonFixtures';

export const LONG_CREDITOR_NAME =
  'Elektrizitätsversorgungsgenossenschaft Oberlindau und Umgebung';
export const MAX_AMOUNT = '999999.99';

interface PaymentFixtures {
  /** Clicks the topmost button whose name is `name`. */
  clickButton(name: string | RegExp): Promise<void>;
  clickTab(name: string): Promise<void>;
}

export const test = base.extend<PaymentFixtures>({
  clickButton: ({ page }, provide) =>
    provide(name => getButton(page, name).last().click()),
  clickTab: ({ page }, provide) => provide(name => openTab(page, name)),
});
