import { useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { formatReference } from '../utils/iban';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';
import { useChangeCollector } from './useChangeCollector';

export type Repeat = Schemas['Repeat'];
export type RepeatInterval = Repeat['interval'];
export type RepeatSettings = Schemas['RepeatStart'];

export function useRepeats() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'repeats'),
    queryFn: async ({ signal }) =>
      (await api.get('/repeats', { accountId, signal })).items,
  });
}

/** A failure refreshes the invoices too, because the request may have been stored. */
function useRepeatMutation<Variables, Result>(
  sendRequest: (variables: Variables, accountId: string) => Promise<Result>,
) {
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables, accountId),
    onSettled: () => {
      invalidate('invoice_changed');
    },
  });
}

export function useStartRepeat(invoiceId: string) {
  const api = useApi();
  return useRepeatMutation((body: RepeatSettings, accountId) =>
    api.put('/invoices/{invoice_id}/repeat', {
      accountId,
      path: { invoice_id: invoiceId },
      body,
    }),
  );
}

/** Sends only the changed settings, since the next due date can advance while the form is open. */
export function useChangeRepeat(repeat: Repeat) {
  const api = useApi();
  const collectChanges = useChangeCollector<RepeatSettings>({
    ...repeat,
    reference: repeat.reference && formatReference(repeat.reference),
  });
  return useRepeatMutation((settings: RepeatSettings, accountId) =>
    api.patch('/repeats/{repeat_id}', {
      accountId,
      path: { repeat_id: repeat.id },
      body: collectChanges(settings),
    }),
  );
}

export function useEndRepeat(repeatId: string) {
  const api = useApi();
  return useRepeatMutation((_: void, accountId) =>
    api.delete('/repeats/{repeat_id}', {
      accountId,
      path: { repeat_id: repeatId },
    }),
  );
}
