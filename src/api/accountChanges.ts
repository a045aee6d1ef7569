import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { getCachedAccounts, useCacheAccount } from './accounts';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { ACCOUNTS_KEY } from './queryKeys';
import type { Schemas } from './types';

export function useUpdateBusiness() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useMutation({
    mutationFn: (body: Schemas['BusinessChange']) =>
      api.patch('/account', { accountId, body }),
    onSuccess: useCacheAccount(),
  });
}

export function useHandOverAccount() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (body: Schemas['Handover']) =>
      api.post('/account/handover', { accountId, body }),
    onSuccess: () => invalidateAfterEvent('member_changed'),
  });
}

/** Removing the account from the cached list makes the app erase its data, as after a revocation. */
export function useLeaveAccount() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      api.delete('/me/memberships/{joined_account_id}', {
        path: { joined_account_id: accountId },
      }),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: ACCOUNTS_KEY });
      queryClient.setQueryData(
        ACCOUNTS_KEY,
        getCachedAccounts(queryClient).filter(({ id }) => id !== accountId),
      );
    },
  });
}
