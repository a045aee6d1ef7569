import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccounts } from '../api/accounts';
import { useAppSelector } from '../store/hooks';
import { useLiveUpdates } from '../sync/useLiveUpdates';
import { useRemovedAccountCleanup } from '../sync/useRemovedAccountCleanup';
import {
  ActiveAccountContext,
  ActiveAccountIdContext,
} from './ActiveAccountContext';

/** Provides the selected account for as long as the server lists it for the user. */
export function ActiveAccountProvider({ children }: { children: ReactNode }) {
  const selectedId = useAppSelector(state => state.activeAccount.accountId);
  const { data: accounts } = useAccounts();
  const isRestoringCache = useIsRestoring();
  const account = accounts?.find(({ id }) => id === selectedId) ?? null;

  useLiveUpdates();
  useRemovedAccountCleanup(accounts);

  if (isRestoringCache) {
    return null;
  }
  return (
    <ActiveAccountIdContext value={account?.id ?? null}>
      <ActiveAccountContext value={account}>{children}</ActiveAccountContext>
    </ActiveAccountIdContext>
  );
}
