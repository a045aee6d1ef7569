import { useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createAccountKey } from './queryKeys';

export function useAccountExportSummary() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'search', 'accountExport'),
    queryFn: ({ signal }) => api.get('/account/export', { accountId, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}
