import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { restartQueries } from './pendingRequests';
import { createAccountKey } from './queryKeys';
import type { SearchCriteria } from './search';
import type { ResponseBody } from './types';

export type RecentSearch = ResponseBody<
  'get',
  '/recent-searches'
>['items'][number];

export function useRecentSearches() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'searchHistory'),
    queryFn: async ({ signal }) =>
      (await api.get('/recent-searches', { accountId, signal })).items,
  });
}

function useHistoryMutation<Input = void>(
  sendRequest: (input: Input, accountId: string) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();

  return useMutation({
    mutationFn: (input: Input) => sendRequest(input, accountId),
    onSuccess: () =>
      restartQueries(queryClient, createAccountKey(accountId, 'searchHistory')),
  });
}

export function useRecordSearch() {
  const api = useApi();
  return useHistoryMutation((body: SearchCriteria, accountId) =>
    api.post('/recent-searches', { accountId, body }),
  );
}

export function useDeleteRecentSearch() {
  const api = useApi();
  return useHistoryMutation((searchId: string, accountId) =>
    api.delete('/recent-searches/{search_id}', {
      accountId,
      path: { search_id: searchId },
    }),
  );
}

export function useClearRecentSearches() {
  const api = useApi();
  return useHistoryMutation((_input: void, accountId) =>
    api.delete('/recent-searches', { accountId }),
  );
}
