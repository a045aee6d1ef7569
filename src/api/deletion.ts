import { useMutation } from '@tanstack/react-query';
import { useCacheOwnedAccount } from './accounts';
import { useApi } from './ApiContext';
import { useCacheProfile } from './profile';
import type { Schemas } from './types';

export function getDeletionScope(
  accountId: string | null,
  includesLogin: boolean,
) {
  if (accountId === null) {
    return 'login';
  }
  return includesLogin ? 'accountAndLogin' : 'account';
}

/** Requests the deletion of the account `accountId`, or only of the user's login if it is null. */
export function useRequestDeletion(accountId: string | null) {
  const api = useApi();
  const cacheAccount = useCacheOwnedAccount();
  const cacheProfile = useCacheProfile();

  return useMutation({
    mutationFn: (body: Schemas['AccountDeletion']) =>
      accountId === null
        ? api
            .post('/me/deletion', { body: { password: body.password } })
            .then(cacheProfile)
        : api.post('/account/deletion', { accountId, body }).then(cacheAccount),
  });
}

/** Cancels the deletion of the account `accountId`, or of the user's login if it is null. */
export function useCancelDeletion(accountId: string | null) {
  const api = useApi();
  const cacheAccount = useCacheOwnedAccount();
  const cacheProfile = useCacheProfile();

  return useMutation({
    mutationFn: () =>
      accountId === null
        ? api.delete('/me/deletion').then(cacheProfile)
        : api.delete('/account/deletion', { accountId }).then(cacheAccount),
  });
}
