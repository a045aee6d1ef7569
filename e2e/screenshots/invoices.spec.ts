import { readFile } from 'node:fs/promises';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { sendMail } from '../support/incomingMail';
import { getButton } from '../support/locators';
import { test } from './commonFixtures';

test('segments, statuses and warnings', async ({
  page,
  t,
  captureWithText,
}) => {
  test.slow();
  async function captureInvoice(rowName: RegExp, name: string, text: string) {
    await getButton(page, rowName).last().click();
    await captureWithText(`invoice-${name}`, text);
    await getButton(page, t('common.back')).click();
  }
  await openSignedIn(
    page,
    await createUser({ name: 'Lena Brändli', hasSampleMail: true }),
  );

  await openTab(page, t('common.tabs.invoices'));
  await page.getByText(t('invoices.checkDetails')).last().waitFor();
  await captureWithText('invoices-open', t('invoices.periods.later'));
  await captureInvoice(/89\.00/, 'duplicate', t('invoices.duplicate.title'));
  await captureInvoice(/1’234\.50/, 'check', t('invoices.form.checkTitle'));
  await captureInvoice(
    /EUR 354/,
    'euro',
    t('errors.fields.transaction_account_chf_only'),
  );
  await captureInvoice(/368\.00/, 'new-iban', t('invoices.newIban.current'));

  await openTab(page, t('invoices.segments.scheduled'));
  await captureWithText('invoices-scheduled', '1’890.00');
  await getButton(page, /1’890\.00/)
    .last()
    .click();
  await captureWithText(
    'invoice-scheduled',
    t('invoices.timeline.cancellable'),
  );
  await getButton(page, t('invoices.cancellation.action')).click();
  await captureWithText('invoice-cancel', t('invoices.cancellation.title'));
  await getButton(page, t('invoices.cancellation.keep')).click();
  await getButton(page, t('common.back')).click();

  await openTab(page, t('invoices.segments.paid'));
  await captureWithText('invoices-paid', '111.00');
  await captureInvoice(
    /111\.00/,
    'paid',
    t('invoices.timeline.confirmedByYou'),
  );

  await openTab(page, t('invoices.segments.failed'));
  await captureWithText('invoices-failed', '2’450.00');
  await captureInvoice(/2’450\.00/, 'failed', t('invoices.failure.title.bank'));
});

test('instalments of one document, before the address is verified', async ({
  page,
  t,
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

  await openTab(page, t('common.tabs.invoices'));
  await captureWithText('invoices-slips', '31.12.2027');
  await getButton(page, /3’117\.30/)
    .last()
    .click();
  await captureWithText('invoice-slip', t('invoices.slips.explanation'));
  await captureWithText('invoice-other-slips', '31.12.2027');
});
