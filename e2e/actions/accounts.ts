import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { getButton, getField } from '../support/locators';
import { waitForMail, waitForMailCode } from '../support/outgoingMail';
import { fillFields } from './forms';

export const BUSINESS_NAME = 'Atelier Lindhorn GmbH';
export const NEW_PASSWORD = 'ein langes Passwort';

export function createEmailAddress(name: string) {
  return `${name}.${randomUUID().slice(-12)}@mail.example`;
}

export async function expectActiveAccount(page: Page, name: string) {
  await expect(
    getButton(page, `Switch account, current: ${name}`),
  ).toBeVisible();
}

/** Signs in from the Sign in screen, with the first code that `email` receives. */
export async function submitSignIn(
  page: Page,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
  await getField(page, '6-digit code').fill(
    await waitForMailCode(email.trim().toLowerCase()),
  );
}

export async function createBusiness() {
  const owner = await createUser({ name: 'Reto Zumbühl' });
  return {
    owner,
    business: await createBusinessAccount(owner, { name: BUSINESS_NAME }),
  };
}

export async function createEmployee(business: TestAccount) {
  const employee = await createUser({
    name: 'Nadia Caflisch',
    email: createEmailAddress('nadia'),
    hasPrivateAccount: false,
  });
  await addMember(business, employee, { role: 'member' });
  return employee;
}

export async function waitForInvitationUrl(email: string) {
  const mail = await waitForMail(email, ({ url }) =>
    Boolean(url?.includes('/invitation/')),
  );
  return mail.url!;
}

/** Invites `email` through the API. `linkPath` opens the invitation in the preview. */
export async function inviteMember(
  owner: TestUser,
  business: TestAccount,
  email: string,
) {
  const { data } = await createApiClient(owner, business).post('/members', {
    email,
    role: 'member',
  });
  const { pathname } = new URL(await waitForInvitationUrl(email));
  const token = pathname.split('/').at(-1);
  return { memberId: data.id as string, linkPath: `/invitation/${token}` };
}
