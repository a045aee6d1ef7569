import { createContext, useContext } from 'react';

/** Separate from the account, so that a changed quota or balance re-renders no list row. */
export const ActiveAccountIdContext = createContext<string | null>(null);

/** Returns null while the user is signed out or has not selected an account. */
export function useOptionalActiveAccountId(): string | null {
  return useContext(ActiveAccountIdContext);
}

export function useActiveAccountId(): string {
  const accountId = useOptionalActiveAccountId();
  if (!accountId) {
    throw new Error('useActiveAccountId requires an active account');
  }
  return accountId;
}
