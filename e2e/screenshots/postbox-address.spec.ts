import { openTab } from '../actions/navigation';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { sendMail } from '../support/incomingMail';
import { getButton, getField, getRow, getSheet } from '../support/locators';
import { test } from './accountsFixtures';
import { ROUTE_HANDLERS } from './commonFixtures';

const SENDERS = ['offers@wohnwerk-zelgli.example', 'prizes@quickmail.example'];

test('postbox address of an admin', async ({
  page,
  t,
  person,
  captureWithText,
}) => {
  const user = await createUser(person);
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));
  await captureWithText('address-in-settings', user.postboxEmail);
  await getRow(page, t('postboxAddress.title')).click();
  await captureWithText('address-empty', t('postboxAddress.methods.title'));

  for (const address of SENDERS) {
    await createApiClient(user).post('/blocked-senders', { address });
  }
  await captureWithText('address-blocked-senders', SENDERS[1]);

  await getButton(page, t('postboxAddress.replacement.action')).click();
  await captureWithText(
    'address-replacement',
    t('postboxAddress.replacement.body'),
  );
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('postboxAddress.blocking.add')).click();
  await getField(page, t('postboxAddress.blocking.addressLabel')).fill(
    user.email,
  );
  await getButton(getSheet(page), t('postboxAddress.blocking.action')).click();
  await captureWithText(
    'address-block-member',
    t('errors.fields.sender_is_member'),
  );
});

test('postbox address of a member, and its request states', async ({
  page,
  t,
  businessName,
  captureWithText,
}) => {
  const member = await createUser();
  const business = await createBusinessAccount(await createUser(), {
    name: businessName,
  });
  await addMember(business, member, { mayPayInvoices: false });

  for (const state of ['loading', 'failed'] as const) {
    await page.route(`${API_URL}/blocked-senders`, ROUTE_HANDLERS[state]);
    await openSignedIn(page, member, business);
    await openTab(page, t('common.tabs.settings'));
    await getRow(page, t('postboxAddress.title')).click();
    await captureWithText(
      `address-${state}`,
      t(
        state === 'failed'
          ? 'common.tryAgain'
          : 'postboxAddress.replacement.adminOnly',
      ),
    );
  }
});

test('postbox with refused mail', async ({ page, t, captureWithText }) => {
  const user = await createUser();

  for (const cause of [
    'starter_allowance',
    'storage_limit',
    'rate_limit',
  ] as const) {
    await page.route(`${API_URL}/accounts`, async route => {
      const [account] = (await (await route.fetch()).json()).items;
      const mailRefusal = { cause, refusedAt: new Date().toISOString() };
      await fulfillAsApi(route, {
        json: { items: [{ ...account, mailRefusal }] },
      });
    });
    await openSignedIn(page, user);
    await captureWithText(
      `postbox-refused-${cause}`,
      t(`postboxAddress.refusal.${cause}.title`),
    );
  }
});

test('blocking a sender and failed forwarding', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    from: SENDERS[0],
    subject: 'Spring offer',
    text: 'Sofas',
  });
  await page.route(/\/documents\/[\da-f-]{36}$/, async route => {
    const document = await (await route.fetch()).json();
    const failure = {
      ...document.history[0],
      kind: 'forwarding_failed',
      detail: 'treuhand@perrottet.example',
    };
    await fulfillAsApi(route, {
      json: {
        ...document,
        sharedFile: { ...document.sharedFile, sizeBytes: 31_000_000 },
        history: [failure],
      },
    });
  });
  await openSignedIn(page, user);

  await getRow(page, 'Spring offer').click();
  await captureWithText(
    'document-forwarding-failed',
    t('postbox.forward.failedTitle'),
  );
  await getButton(page, t('postbox.actions.forward')).click();
  await captureWithText(
    'document-forwarding-too-large',
    t('postbox.forward.tooLargeTitle'),
  );
  await getButton(page, t('common.close')).click();

  await getButton(page, t('postbox.actions.more')).click();
  await getRow(page, t('postboxAddress.blocking.action')).click();
  await captureWithText(
    'document-block-sender',
    t('postboxAddress.blocking.confirmTitle'),
  );
});
