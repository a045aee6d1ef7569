export type AccountResource =
  | 'bankAccounts'
  | 'banks'
  | 'blockedSenders'
  | 'documents'
  | 'files'
  | 'invoiceMatches'
  | 'invoices'
  | 'members'
  | 'partners'
  | 'search'
  | 'searchHistory'
  | 'tags'
  | 'transactionAccount';

export const PROFILE_KEY = ['profile'] as const;

export const SESSIONS_KEY = ['sessions'] as const;

export const ACCOUNTS_KEY = ['accounts'] as const;

export const UPCOMING_DATES_KEY = ['upcomingDates'] as const;

const ACCOUNT_KEY_ROOT = 'account';

/** Returns the prefix of every query key that holds data of the account `accountId`. */
export function createAccountKeyPrefix(accountId: string) {
  return [ACCOUNT_KEY_ROOT, accountId] as const;
}

export function createAccountKey(
  accountId: string,
  resource: AccountResource,
  ...segments: unknown[]
) {
  return [...createAccountKeyPrefix(accountId), resource, ...segments] as const;
}

export function isAccountKey(
  queryKey: readonly unknown[],
): queryKey is ReturnType<typeof createAccountKey> {
  return queryKey[0] === ACCOUNT_KEY_ROOT;
}
