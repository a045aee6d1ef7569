import { createContext, useContext } from 'react';
import type { Account } from './accounts';

export const ActiveAccountContext = createContext<Account | null>(null);

export function useActiveAccount(): Account {
  const account = useContext(ActiveAccountContext);
  if (!account) {
    throw new Error('useActiveAccount requires an active account');
  }
  return account;
}
