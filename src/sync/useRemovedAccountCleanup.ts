import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../api/accounts';
import { createAccountKeyPrefix } from '../api/queryKeys';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { eraseOfflineFiles } from '../services/offlineFiles';
import { accountSelected } from '../store/activeAccountSlice';
import { useAppStore } from '../store/hooks';

/** Erases the cached data of each account that leaves `accounts`, after a revocation or a purge. */
export function useRemovedAccountCleanup(
  accounts: Account[] | undefined,
): void {
  const { t } = useTranslation();
  const { showInfoToast } = useToast();
  const services = useServices();
  const queryClient = useQueryClient();
  const store = useAppStore();
  const previousAccounts = useRef<Account[]>([]);

  const eraseAccount = useEffectEvent(({ id, name }: Account) => {
    queryClient.removeQueries({ queryKey: createAccountKeyPrefix(id) });
    eraseOfflineFiles(services, id).catch(services.crashReporter.recordError);
    if (store.getState().activeAccount.accountId === id) {
      store.dispatch(accountSelected(null));
    }
    showInfoToast(t('accounts.accessRemoved', { name }));
  });

  useEffect(() => {
    if (!accounts) {
      return;
    }
    previousAccounts.current
      .filter(previous => !accounts.some(({ id }) => id === previous.id))
      .forEach(account => eraseAccount(account));
    previousAccounts.current = accounts;
  }, [accounts]);
}
