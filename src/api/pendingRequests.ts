import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createAccountKey } from './queryKeys';

/**
 * Refetches the queries under `queryKey`. `invalidateQueries` alone reuses a first load that is
 * in flight, although its response can predate the change.
 */
export async function restartQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Resolves once `condition`, which depends on the state of queries and mutations, is true. */
export function waitForCacheState(
  queryClient: QueryClient,
  condition: () => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const subscriptions = [
      queryClient.getQueryCache().subscribe(checkCondition),
      queryClient.getMutationCache().subscribe(checkCondition),
    ];

    function checkCondition() {
      if (condition()) {
        subscriptions.forEach(unsubscribe => unsubscribe());
        resolve();
      }
    }

    checkCondition();
  });
}

/** Returns the key of the mutations that write their expected result to the cached documents. */
export function createDocumentMutationKey(accountId: string) {
  return createAccountKey(accountId, 'documents');
}

export function isMutatingDocuments(
  queryClient: QueryClient,
  accountId: string,
): boolean {
  const mutationKey = createDocumentMutationKey(accountId);
  return queryClient.isMutating({ mutationKey }) > 0;
}

/** A read that is sent before this resolves could overwrite the expected result of a mutation. */
export function waitForDocumentMutations(
  queryClient: QueryClient,
  accountId: string,
): Promise<void> {
  return waitForCacheState(
    queryClient,
    () => !isMutatingDocuments(queryClient, accountId),
  );
}
