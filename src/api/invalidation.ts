import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import {
  type AccountResource,
  ACCOUNTS_KEY,
  createAccountKey,
} from './queryKeys';
import type { Schemas } from './types';

export type AccountEvent = Pick<Schemas['AccountEvent'], 'type' | 'accountId'>;

export type AccountEventType = AccountEvent['type'];

const RESOURCES_BY_EVENT_TYPE: Record<
  AccountEventType,
  (AccountResource | 'accounts')[]
> = {
  document_changed: [
    'documents',
    'search',
    'tags',
    'partners',
    'invoices',
    'accounts',
  ],
  invoice_changed: ['invoices', 'documents', 'search'],
  bank_account_changed: ['bankAccounts'],
  balance_changed: ['transactionAccount', 'accounts'],
  tag_changed: ['tags', 'documents', 'search'],
  partner_changed: ['partners', 'documents', 'search'],
  blocked_sender_changed: ['blockedSenders', 'documents'],
  member_changed: ['members', 'accounts'],
  account_changed: ['accounts'],
  membership_revoked: ['accounts'],
};

export const ACCOUNT_EVENT_TYPES = Object.keys(
  RESOURCES_BY_EVENT_TYPE,
) as AccountEventType[];

/** Invalidates, once each, the queries of `accountId` that `eventTypes` make stale. */
export async function invalidateAfterEvent(
  queryClient: QueryClient,
  accountId: string,
  ...eventTypes: AccountEventType[]
): Promise<void> {
  const resources = new Set(
    eventTypes.flatMap(type => RESOURCES_BY_EVENT_TYPE[type]),
  );
  const queryKeys = [...resources].map(resource =>
    resource === 'accounts'
      ? ACCOUNTS_KEY
      : createAccountKey(accountId, resource),
  );
  await Promise.all(
    queryKeys.map(queryKey => restartQueries(queryClient, queryKey)),
  );
}

/**
 * Refetches the queries under `queryKey`. `invalidateQueries` alone reuses a first load that is
 * in flight, although its response can predate the change.
 */
export async function restartQueries(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
) {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Lets a mutation refresh the active account's data without waiting for the live event. */
export function useInvalidateAfterEvent() {
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  return useCallback(
    (...eventTypes: AccountEventType[]) =>
      invalidateAfterEvent(queryClient, accountId, ...eventTypes),
    [queryClient, accountId],
  );
}
