import {
  createEmailAddress,
  createEmployee,
  inviteMember,
  openTab,
  pressRow,
} from '../actions/accounts';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test as base } from './accountsFixtures';

interface BusinessFixtures {
  team: { business: TestAccount; admin: TestUser; employee: TestUser };
  openManagement(user: TestUser): Promise<void>;
}

const test = base.extend<BusinessFixtures>({
  team: async ({ person, businessName }, provide) => {
    const owner = await createUser({
      name: 'Reto Zumbühl',
      email: createEmailAddress('reto'),
    });
    const business = await createBusinessAccount(owner, {
      name: businessName,
      plan: 'standard',
      bankIds: ['firnbank', 'lac-vert'],
    });
    const admin = await createUser(person);
    await addMember(business, admin, { role: 'admin' });
    await inviteMember(owner, business, createEmailAddress('eva'));
    await provide({
      business,
      admin,
      employee: await createEmployee(business),
    });
  },
  openManagement: ({ page, t, team }, provide) =>
    provide(async user => {
      await openSignedIn(page, user, team.business);
      await openTab(page, t('common.tabs.settings'));
      await pressRow(page, t('settings.manage.businessAccount'));
    }),
});

test('an admin', async ({
  page,
  t,
  team,
  openManagement,
  pressButton,
  captureState,
}) => {
  await openManagement(team.admin);
  await page.getByText('Firnbank').waitFor();
  await captureState('business-admin', t('business.members.title'));

  await pressButton('business.invite.title');
  await captureState('invite', t('business.invite.subtitle'));
  await pressButton('common.close');
  await pressRow(page, t('business.members.invited'));
  await captureState('invitation-actions', t('business.invite.resend'));
  await pressButton('common.close');
  await pressRow(page, 'Nadia Caflisch');
  await captureState('member-actions', t('business.rights.changeRole'));
  await pressButton('business.revoke.access.action');
  await captureState('revoke-member', t('business.revoke.access.title'));
  await pressButton('common.cancel');

  await pressButton('common.back');
  await pressRow(page, t('accounts.switcher.title'));
  await pressButton('business.create.action');
  await captureState('create-business', t('business.create.nextStep'));
});

test('an employee', async ({
  page,
  t,
  team,
  openManagement,
  pressButton,
  captureState,
}) => {
  await openManagement(team.employee);
  await page.getByText('Firnbank').waitFor();
  await captureState('business-member', t('business.readOnly'));

  await pressButton('common.back');
  await captureState('settings-employee', t('accounts.signOut.action'));
  await pressRow(page, t('accounts.addPrivate.action'));
  await captureState(
    'add-private-account',
    t('accounts.verification.nextStep'),
  );
});

test('Business Account Management states', async ({
  team,
  openManagement,
  captureRequestStates,
}) => {
  await captureRequestStates('business', '/members', () =>
    openManagement(team.admin),
  );
});

test('a screen that fails to render', async ({
  page,
  t,
  team,
  openManagement,
  captureState,
}) => {
  await page.route(`${API_URL}/members`, route =>
    route.fulfill({ json: { items: [null] } }),
  );
  await openManagement(team.admin);
  await captureState('screen-error', t('common.screenError.title'));
});
