import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { toCents } from '../utils/money';
import { useApi } from './ApiContext';
import { flattenPages } from './documents';
import { createAccountKey } from './queryKeys';
import type { ApiPath, Schemas } from './types';

export type Movement = Schemas['Movement'];
export type TopUpInstructions = Schemas['TopUpInstructions'];

export const TOP_UP_SLIP_PATH: ApiPath<'get'> =
  '/transaction-account/top-up-slip';

type Balance = Pick<Schemas['Account'], 'balanceChf' | 'uncoveredReversalChf'>;

/** Returns the amount by which the reversed top-ups exceed the balance, or 0 if both are hidden. */
export function getShortfallCents({
  balanceChf,
  uncoveredReversalChf,
}: Balance): number {
  return toCents(uncoveredReversalChf ?? '0') - toCents(balanceChf ?? '0');
}

export function isBalanceBlocked(account: Balance): boolean {
  return getShortfallCents(account) > 0;
}

/** A disabled transaction account stays visible until its balance has been paid out. */
export function isTransactionAccountVisible(
  account: Schemas['Account'],
): boolean {
  return (
    account.isTransactionAccountEnabled ||
    toCents(account.balanceChf ?? '0') > 0
  );
}

export function useMovements() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useInfiniteQuery({
    queryKey: createAccountKey(accountId, 'transactionAccount', 'movements'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/transaction-account/movements', {
        accountId,
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useTopUpInstructions() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(
      accountId,
      'transactionAccount',
      'topUpInstructions',
    ),
    queryFn: ({ signal }) =>
      api.get('/transaction-account/top-up-instructions', {
        accountId,
        signal,
      }),
  });
}
