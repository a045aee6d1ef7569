import { userEvent } from '@testing-library/react-native';
import type { Account } from '../src/api/accounts';
import type { Profile } from '../src/api/profile';
import { saveSession } from '../src/services/sessionStorage';
import { accountSelected } from '../src/store/activeAccountSlice';
import { createAppStore } from '../src/store/store';
import { createTestServices, type TestServices } from './createTestServices';
import { buildAccount, buildProfile, SESSION } from './factories/accounts';
import { buildInvoiceSummary } from './factories/payments';
import { buildMatchTotals, buildTotal } from './factories/repeats';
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

export const NO_UPCOMING_DATES = {
  dueDates: [],
  reminders: [],
  unreadCount: 0,
  hasOpenInvoices: false,
};

/** Answers the reads of the tab bar, Postbox and Settings for an account without content. */
function serveEmptyTabs(server: MockServer) {
  server.respondByDefault('/documents', { items: [], nextCursor: null });
  server.respondByDefault('/documents/unread-count', {
    count: 0,
    assignedCount: null,
  });
  server.respondByDefault('/invoices/summary', buildInvoiceSummary());
  server.respondByDefault('/invoices/totals', {
    scheduled: buildTotal(),
    paidYears: [],
  });
  server.respondByDefault('/search/invoice-totals', buildMatchTotals(), 'post');
  server.respondByDefault('/bank-accounts', { items: [] });
  server.respondByDefault('/partners', { items: [] });
  server.respondByDefault('/tags', { items: [] });
}

/** Stores a session on the device, and answers the reads that the test has not registered itself. */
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
  server.respondByDefault('/me', profile);
  server.respondByDefault('/me/sessions', { items: [] });
  server.respondByDefault('/accounts', { items: accounts });
  server.respondByDefault('/me/upcoming-dates', NO_UPCOMING_DATES);
  serveEmptyTabs(server);
  services.connectivity.subscribe(server.setNetworkAvailable);
  if (signedIn) {
    await saveSession(services, { token: SESSION.token, userId: profile.id });
    createAppStore(services.keyValueStore).dispatch(
      accountSelected(activeAccountId),
    );
  }
  return { server, services, user: userEvent.setup() };
}
