import {
  createEmailAddress,
  createEmployee,
  inviteMember,
} from '../actions/accounts';
import { openTab } from '../actions/navigation';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { getButton, getRow } from '../support/locators';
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
      await getRow(page, t('settings.manage.businessAccount')).click();
    }),
});

test('an admin', async ({ page, t, team, openManagement, captureState }) => {
  await openManagement(team.admin);
  await page.getByText('Firnbank').waitFor();
  await captureState('business-admin', t('business.members.title'));

  await getButton(page, t('business.invite.title')).click();
  await captureState('invite', t('business.invite.subtitle'));
  await getButton(page, t('common.close')).click();
  await getRow(page, t('business.members.invited')).click();
  await captureState('invitation-actions', t('business.invite.resend'));
  await getButton(page, t('common.close')).click();
  await getRow(page, 'Nadia Caflisch').click();
  await captureState('member-actions', t('business.rights.changeRole'));
  await getButton(page, t('business.revoke.access.action')).click();
  await captureState('revoke-member', t('business.revoke.access.title'));
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('common.back')).click();
  await getRow(page, t('accounts.switcher.title')).click();
  await getButton(page, t('business.create.action')).click();
  await captureState('create-business', t('business.create.nextStep'));
});

test('an employee', async ({ page, t, team, openManagement, captureState }) => {
  await openManagement(team.employee);
  await page.getByText('Firnbank').waitFor();
  await captureState('business-member', t('business.readOnly'));

  await getButton(page, t('common.back')).click();
  await captureState('settings-employee', t('accounts.signOut.action'));
  await getRow(page, t('accounts.addPrivate.action')).click();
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

test.describe(() => {
  test.use({ expectedBrowserError: /TypeError: .*null/ });

  test('a screen that fails to render', async ({
    page,
    t,
    team,
    openManagement,
    captureState,
  }) => {
    await page.route(`${API_URL}/members`, route =>
      fulfillAsApi(route, { json: { items: [null] } }),
    );
    await openManagement(team.admin);
    await captureState('screen-error', t('common.screenError.title'));
  });
});
