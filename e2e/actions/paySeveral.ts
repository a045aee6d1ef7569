import type { Page } from '@playwright/test';
import type { TestAccount } from '../support/accounts';
import { deliverLetter, type DeliveryOptions } from '../support/incomingMail';

const CREDITOR_NAMES = [
  'Zahnpraxis Lindmatt',
  'Fonaris Telecom AG',
  'Aarlicht Energie AG',
  'Alvetta Krankenkasse',
  'Velowerk Rietwyl AG',
  'Seeholm Immobilien',
  'Papyra Druck AG',
];

/** Delivers `count` bills of different creditors, over CHF 100.05, 200.05 and so on. */
export async function deliverBills(
  account: TestAccount,
  count: number,
  options: DeliveryOptions = {},
) {
  const bills = [];
  for (const [index, senderName] of CREDITOR_NAMES.slice(0, count).entries()) {
    const bill = await deliverLetter(account, {
      senderName,
      accountNumber: `${index + 1}`,
      amount: `${index + 1}00.05`,
      paymentTermDays: 5 + index,
      ...options,
    });
    bills.push(bill);
  }
  return bills;
}

/** Lets the server handle only the first payment of the next request, and drops the response. */
export async function interruptNextPayments(page: Page) {
  await page.route(
    url => url.pathname.endsWith('/payments'),
    async route => {
      const { payments } = route.request().postDataJSON();
      await route.fetch({ postData: { payments: payments.slice(0, 1) } });
      await route.abort();
    },
    { times: 1 },
  );
}
