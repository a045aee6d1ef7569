import { userEvent } from '@testing-library/react-native';
import type { Account } from '../src/api/accounts';
import type { Profile } from '../src/api/profile';
import { saveSession } from '../src/services/sessionStorage';
import { accountSelected } from '../src/store/activeAccountSlice';
import { createAppStore } from '../src/store/store';
import { createTestServices, type TestServices } from './createTestServices';
import { buildAccount, buildProfile, SESSION } from './factories/accounts';
import { createMockServer, type MockServer } from './mockServer';

export interface AppOptions {
  server?: MockServer;
  /** Pass the services of an unmounted app to simulate a restart. */
  services?: TestServices;
  /** Overrides for the only account. */
  account?: Partial<Account>;
  /** Replaces `account`. The first one is active. */
  accounts?: Account[];
  /** Null opens the Account Picker. */
  activeAccountId?: string | null;
  profile?: Partial<Profile>;
  signedIn?: boolean;
}

/** Stores a session on the device and registers `/me` and `/accounts`, unless the test already has. */
export async function prepareApp({
  server = createMockServer(),
  services = createTestServices(),
  account,
  accounts = [buildAccount(account)],
  activeAccountId = accounts[0]?.id ?? null,
  profile: profileOverrides,
  signedIn = true,
}: AppOptions) {
  const profile = buildProfile(profileOverrides);
  if (!server.hasRoute('get', '/me')) {
    server.respond('get', '/me', profile);
  }
  if (!server.hasRoute('get', '/accounts')) {
    server.respond('get', '/accounts', { items: accounts });
  }
  if (signedIn) {
    await saveSession(services, { token: SESSION.token, userId: profile.id });
    createAppStore(services.keyValueStore).dispatch(
      accountSelected(activeAccountId),
    );
  }
  return { server, services, user: userEvent.setup() };
}
