import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccounts } from '../api/accounts';
import { ActiveAccountContext } from '../api/ActiveAccountContext';
import { ActiveAccountIdContext } from '../context/ActiveAccountIdContext';
import { useAppSelector } from '../store/hooks';
import { useAccessChangeCleanup } from '../sync/useAccessChangeCleanup';
import { useRemovedAccountCleanup } from '../sync/useRemovedAccountCleanup';

interface ActiveAccountProviderProps {
  children: ReactNode;
}

/** Provides the selected account for as long as the server lists it for the user. */
export function ActiveAccountProvider({
  children,
}: ActiveAccountProviderProps) {
  const selectedId = useAppSelector(state => state.activeAccount.accountId);
  const { data: accounts } = useAccounts();
  const isRestoringCache = useIsRestoring();
  const account = accounts?.find(({ id }) => id === selectedId) ?? null;

  useRemovedAccountCleanup(accounts);
  useAccessChangeCleanup(accounts);

  if (isRestoringCache) {
    return null;
  }
  return (
    <ActiveAccountIdContext value={account?.id ?? null}>
      <ActiveAccountContext value={account}>{children}</ActiveAccountContext>
    </ActiveAccountIdContext>
  );
}
