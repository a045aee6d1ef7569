import type { Page } from '@playwright/test';
import axios from 'axios';
import { API_URL } from './addresses';
import { devApi } from './devApi';

interface AccountOptions {
  name?: string;
  plan?: 'free' | 'starter' | 'standard' | 'premium';
  starterUploadsUsed?: number;
  balanceChf?: string;
  /** Ids from server/dev/fake_bank/banks.py, such as `aarhorn`. */
  bankIds?: string[];
  /** Delivers server/dev/seed/postboxes.toml and links Bank Aarhorn. Takes several seconds. */
  hasSampleMail?: boolean;
}

interface UserOptions extends AccountOptions {
  email?: string;
  isAddressVerified?: boolean;
  hasPrivateAccount?: boolean;
}

export interface TestAccount {
  accountId: string;
  name: string;
  postboxEmail: string;
  redirectCode: string;
}

/** A user, with the fields of their private account. */
export interface TestUser extends TestAccount {
  userId: string;
  email: string;
  password: string;
  token: string;
}

export async function createUser(options: UserOptions = {}) {
  return (await devApi.post<TestUser>('/users', options)).data;
}

export async function createBusinessAccount(
  owner: TestUser,
  options: AccountOptions = {},
) {
  const body = { ownerId: owner.userId, ...options };
  return (await devApi.post<TestAccount>('/business-accounts', body)).data;
}

export async function addMember(
  account: TestAccount,
  user: TestUser,
  options: {
    role?: 'admin' | 'member';
    access?: 'full' | 'assigned' | 'read_only';
    mayPayInvoices?: boolean;
  } = {},
) {
  const path = `/accounts/${account.accountId}/members`;
  const body = { userId: user.userId, ...options };
  return (await devApi.post<{ membershipId: string }>(path, body)).data;
}

/** Returns a client for the real API, as `user` in `account`. */
export function createApiClient(user: TestUser, account: TestAccount = user) {
  return axios.create({
    baseURL: API_URL,
    headers: {
      Authorization: `Bearer ${user.token}`,
      'X-Account-Id': account.accountId,
    },
  });
}

/** Opens the app as it starts for `user` after an earlier sign-in to `account`. */
export async function openSignedIn(
  page: Page,
  user: TestUser,
  account: TestAccount = user,
) {
  const storedValues = {
    'secure:session.token': user.token,
    'session.userId': user.userId,
    'store.activeAccount': JSON.stringify({ accountId: account.accountId }),
  };
  // An empty page of the same origin gives access to the storage before the app starts.
  await page.route(
    '/blank',
    route => route.fulfill({ contentType: 'text/html' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(values => {
    Object.assign(localStorage, values);
  }, storedValues);
  await page.goto('/');
}

/** Runs `flask` with `args`, as the operator would, and returns its output. */
export async function runOperatorCommand(...args: string[]) {
  return (await devApi.post<{ output: string }>('/commands', { args })).data
    .output;
}
