import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Account } from '../api/accounts';
import { createAccountKey, createAccountKeyPrefix } from '../api/queryKeys';
import { useServices } from '../context/ServicesContext';
import { eraseOfflineFiles } from '../services/offlineFiles';

/** A reset would close the screen's sheets and forms. After a 404, its data is neither shown nor stored. */
function isOpenDetail(query: Query): boolean {
  const [, , , kind] = query.queryKey;
  return kind === 'detail' && query.isActive();
}

function isFileQuery({ queryKey: [, , resource] }: Query): boolean {
  return resource === 'files';
}

/**
 * Erases the stored data of an account whose documents became hidden from the user, and refetches
 * it when their permissions change. The first `accounts` are the persisted ones, so this also
 * covers a change while the app was closed or offline.
 */
export function useAccessChangeCleanup(accounts: Account[] | undefined): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const previousAccounts = useRef<Account[]>([]);

  /** A file query that ran before the deletion has ended would put its file back in the cache. */
  async function eraseFiles(accountId: string) {
    const queryKey = createAccountKey(accountId, 'files');
    await queryClient.cancelQueries({ queryKey });
    await eraseOfflineFiles(services, accountId);
    await queryClient.resetQueries({ queryKey });
  }

  const applyChange = useEffectEvent((previous: Account, account: Account) => {
    const queryKey = createAccountKeyPrefix(account.id);
    if (account.visibilityVersion !== previous.visibilityVersion) {
      queryClient.resetQueries({
        queryKey,
        predicate: query => !isOpenDetail(query) && !isFileQuery(query),
      });
      queryClient.invalidateQueries({ queryKey, predicate: isOpenDetail });
      eraseFiles(account.id).catch(services.crashReporter.recordError);
    } else if (account.permissions.join() !== previous.permissions.join()) {
      queryClient.invalidateQueries({ queryKey });
    }
  });

  useEffect(() => {
    if (!accounts) {
      return;
    }
    for (const account of accounts) {
      const previous = previousAccounts.current.find(
        ({ id }) => id === account.id,
      );
      if (previous) {
        applyChange(previous, account);
      }
    }
    previousAccounts.current = accounts;
  }, [accounts]);
}
