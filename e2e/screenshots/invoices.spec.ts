import { readFile } from 'node:fs/promises';

import { createUser, openSignedIn } from '../support/accounts';
import { sendMail } from '../support/incomingMail';
import { test } from './paymentFixtures';

test('segments, statuses and warnings', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureWithText,
}) => {
  test.slow();
  async function captureInvoice(rowName: RegExp, name: string, text: string) {
    await clickButton(rowName);
    await captureWithText(`invoice-${name}`, text);
    await clickButton(t('common.back'));
  }
  await openSignedIn(
    page,
    await createUser({ name: 'Lena Brändli', hasSampleMail: true }),
  );

  await clickTab(t('common.tabs.invoices'));
  await page.getByText(t('invoices.checkDetails')).last().waitFor();
  await captureWithText('invoices-open', t('invoices.periods.later'));
  await captureInvoice(/89\.00/, 'duplicate', t('invoices.duplicate.title'));
  await captureInvoice(/1’234\.50/, 'check', t('invoices.form.checkTitle'));
  await captureInvoice(/EUR 354/, 'euro', t('invoices.source.chfOnly'));
  await captureInvoice(/368\.00/, 'new-iban', t('invoices.newIban.current'));

  await clickTab(t('invoices.segments.scheduled'));
  await captureWithText('invoices-scheduled', '1’890.00');
  await clickButton(/1’890\.00/);
  await captureWithText(
    'invoice-scheduled',
    t('invoices.timeline.cancellable'),
  );
  await clickButton(t('invoices.cancellation.action'));
  await captureWithText('invoice-cancel', t('invoices.cancellation.title'));
  await clickButton(t('invoices.cancellation.keep'));
  await clickButton(t('common.back'));

  await clickTab(t('invoices.segments.paid'));
  await captureWithText('invoices-paid', '111.00');
  await captureInvoice(
    /111\.00/,
    'paid',
    t('invoices.timeline.confirmedByYou'),
  );

  await clickTab(t('invoices.segments.failed'));
  await captureWithText('invoices-failed', '2’450.00');
  await captureInvoice(/2’450\.00/, 'failed', t('invoices.failure.title.bank'));
});

test('instalments of one document, before the address is verified', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureWithText,
}) => {
  const user = await createUser({ isAddressVerified: false });
  const content = await readFile('e2e/fixtures/three-instalments.pdf');
  await sendMail({
    to: user.postboxEmail,
    subject: 'Steuerrechnung',
    attachments: [{ filename: 'Steuerrechnung.pdf', content }],
  });
  await openSignedIn(page, user);

  await clickTab(t('common.tabs.invoices'));
  await captureWithText('invoices-slips', '31.12.2027');
  await clickButton(/3’117\.30/);
  await captureWithText('invoice-slip', t('invoices.slips.explanation'));
  await captureWithText('invoice-other-slips', '31.12.2027');
});
