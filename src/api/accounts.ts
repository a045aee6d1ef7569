import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useSession } from '../context/SessionContext';
import { useApi } from './ApiContext';
import { ACCOUNTS_KEY, PROFILE_KEY } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Account = Schemas['Account'];

export function isOwnPrivateAccount({ type, role }: Account): boolean {
  return type === 'private' && role === 'owner';
}

/** Returns whether `account` is the private account of another member of the household. */
export function isSharedWithUser({ type, role }: Account): boolean {
  return type === 'private' && role !== 'owner';
}

export function getCachedAccounts(queryClient: QueryClient): Account[] {
  return queryClient.getQueryData<Account[]>(ACCOUNTS_KEY) ?? [];
}

/** Returns a function that inserts or replaces one account in the cached list. */
export function useCacheAccount() {
  const queryClient = useQueryClient();

  return async (account: Account) => {
    // A list request that is in flight can predate `account`.
    await queryClient.cancelQueries({ queryKey: ACCOUNTS_KEY });
    const accounts = getCachedAccounts(queryClient);
    queryClient.setQueryData(
      ACCOUNTS_KEY,
      accounts.some(({ id }) => id === account.id)
        ? accounts.map(cached => (cached.id === account.id ? account : cached))
        : [...accounts, account],
    );
  };
}

/** Like `useCacheAccount`. Creating, deleting or keeping an account also changes the profile. */
export function useCacheOwnedAccount() {
  const queryClient = useQueryClient();
  const cacheAccount = useCacheAccount();

  return async (account: Account) => {
    await queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
    await cacheAccount(account);
  };
}

export function useAccounts() {
  const api = useApi();
  const { session } = useSession();

  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/accounts', { signal })).items,
    enabled: session !== null,
    // The user may be returning from an upgrade in the web app.
    refetchOnWindowFocus: 'always',
  });
}

export function useCreateBusinessAccount() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['NewBusinessAccount']) =>
      sendWithClientId(clientId =>
        api.post('/accounts', { body: { ...body, clientId } }),
      ),
    onSuccess: useCacheOwnedAccount(),
  });
}

export function useCreatePrivateAccount() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['NewPrivateAccount']) =>
      sendWithClientId(clientId =>
        api.post('/me/private-account', { body: { ...body, clientId } }),
      ),
    onSuccess: useCacheOwnedAccount(),
  });
}

export function useRequestRedirecting() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useMutation({
    mutationFn: () => api.post('/account/redirecting', { accountId }),
    onSuccess: useCacheAccount(),
  });
}

export function useStopRedirecting() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useMutation({
    mutationFn: () => api.delete('/account/redirecting', { accountId }),
    onSuccess: useCacheAccount(),
  });
}
