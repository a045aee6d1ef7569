import { randomUUID } from 'node:crypto';
import {
  createBusiness,
  createEmailAddress,
  inviteMember,
} from '../actions/accounts';
import { openTab } from '../actions/navigation';
import {
  addMember,
  createApiClient,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRadio, getRow } from '../support/locators';
import { test } from './accountsFixtures';

test('the owner of a shared postbox', async ({
  page,
  t,
  person,
  captureState,
}) => {
  const owner = await createUser(person);
  const partner = await createUser({
    name: 'Jonas Brändli',
    email: createEmailAddress('jonas'),
  });
  await addMember(owner, partner, { access: 'assigned' });
  await inviteMember(owner, owner, createEmailAddress('mia'));
  await openSignedIn(page, owner);

  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('business.household.share')).click();
  await captureState('household', t('business.household.intro'));
  await getButton(page, t('business.invite.title')).click();
  await captureState(
    'household-invite',
    t('business.household.inviteSubtitle'),
  );
  await getButton(page, t('common.close')).click();
  await getRow(page, 'Jonas Brändli').click();
  await getRadio(page, t('business.access.options.read_only')).click();
  await captureState('member-access', t('business.rights.saveChanges'));
});

test('the request states of a shared postbox', async ({
  page,
  t,
  captureRequestStates,
}) => {
  const owner = await createUser();

  await captureRequestStates('household', '/members', async () => {
    await openSignedIn(page, owner);
    await openTab(page, t('common.tabs.settings'));
    await getRow(page, t('business.household.share')).click();
  });
});

test('a household member without an address', async ({
  page,
  t,
  person,
  captureState,
}) => {
  const owner = await createUser(person);
  const invitee = await createUser({
    name: 'Mia Brändli',
    email: createEmailAddress('mia'),
    hasPrivateAccount: false,
  });
  const { memberId, linkPath } = await inviteMember(
    owner,
    owner,
    invitee.email,
  );
  await createApiClient(owner).patch(`/members/${memberId}`, {
    mayPayInvoices: true,
  });
  await openSignedIn(page, invitee, owner);
  await page.getByText(t('accounts.picker.empty')).waitFor();

  await page.goto(linkPath);
  await captureState('household-join', t('business.household.join.subtitle'));
  await getButton(page, t('business.household.join.submit')).click();
  await page.getByText(t('business.household.address.reason')).click();
  await captureState(
    'household-address',
    t('business.household.address.action'),
  );
  await openSignedIn(page, invitee, { ...owner, accountId: randomUUID() });
  await captureState('picker-shared', t('business.household.sharedWithYou'));
});

test('a member with assigned access', async ({ page, t, captureState }) => {
  const { owner, business } = await createBusiness();
  const employee = await createUser({ hasPrivateAccount: false });
  await addMember(business, employee, { access: 'assigned' });
  const api = createApiClient(owner, business);
  const bill = { referenceOf: randomUUID(), source: 'scan' } as const;
  const { invoiceId } = await deliverLetter(business, bill);
  await api.post(`/invoices/${invoiceId}/mark-paid`);
  const { documentId } = await deliverLetter(business, bill);
  await openSignedIn(page, employee, business);
  await captureState(
    'assigned-empty',
    t('business.access.emptyPostbox.assigned'),
  );

  await api.post(`/documents/${documentId}/forward-to-member`, {
    clientId: randomUUID(),
    userId: employee.userId,
  });
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Aarlicht Energie AG').click();
  await captureState(
    'assigned-duplicate',
    t('business.access.hiddenCause.possible_duplicate'),
  );
  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('settings.manage.transactionAccount')).click();
  await captureState(
    'assigned-balance',
    t('business.access.hiddenBalance.title'),
  );
});

test('a read-only member', async ({ page, t, captureState }) => {
  const { business } = await createBusiness();
  const accountant = await createUser({ hasPrivateAccount: false });
  await addMember(business, accountant, { access: 'read_only' });
  const { title } = await deliverLetter(business);
  await openSignedIn(page, accountant, business);
  await captureState('read-only-postbox', title);

  await getRow(page, title).click();
  await captureState('read-only-document', t('postbox.detail.details'));
  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Aarlicht Energie AG').click();
  await captureState('read-only-invoice', t('invoices.firstPayment.title'));
});
