import { openTab } from '../actions/navigation';
import { answerConsentPage, CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { fulfillAsApi } from '../support/apiResponses';
import { setBankBehavior } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRadio, getRow } from '../support/locators';
import { test } from './commonFixtures';

const STEP_KEYS = {
  await_approval: 'invoices.timeline.approval.title',
  lose_response: 'invoices.timeline.unknown.title',
} as const;

for (const behavior of ['await_approval', 'lose_response'] as const) {
  test(`the timeline after ${behavior}`, async ({
    page,
    t,
    captureWithText,
  }) => {
    const user = await createUser({ bankIds: ['aarhorn'] });
    const { reference } = await deliverLetter(user, {
      senderName: CREDITOR_NAME,
    });
    await setBankBehavior(reference, behavior);
    await openSignedIn(page, user);
    await openTab(page, t('common.tabs.invoices'));
    await getRow(page, CREDITOR_NAME).click();
    await getButton(page, /CHF/).last().click();
    await getButton(page, t('invoices.confirmation.confirm')).click();
    await captureWithText(`payment-${behavior}`, t(STEP_KEYS[behavior]));

    if (behavior === 'lose_response') {
      await getButton(page, t('invoices.settlement.action')).click();
      for (const outcome of ['paid', 'unpaid'] as const) {
        await getRadio(
          page,
          t(`invoices.settlement.${outcome}.subtitle`),
        ).click();
        await captureWithText(
          `payment-settle-${outcome}`,
          t(`invoices.settlement.${outcome}.consequence`),
        );
      }
    }
  });
}

test('the accounts of a consent, and no bank', async ({
  page,
  t,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser({ bankIds: ['firnbank'] }));
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('banking.accounts.title')).click();
  await getButton(page, t('banking.addBank.title')).click();
  await getRadio(page, 'Firnbank').click();
  await answerConsentPage(getButton(page, /Firnbank$/).last(), 'allow', 'all');
  await captureWithText(
    'banking-select-accounts',
    t('banking.selection.footnote'),
  );

  await page.route('**/banks', route =>
    fulfillAsApi(route, { json: { items: [] } }),
  );
  await page.reload();
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('banking.accounts.title')).click();
  await getButton(page, t('banking.addBank.title')).click();
  await captureWithText('banking-no-banks', t('banking.addBank.noBanksTitle'));
});
