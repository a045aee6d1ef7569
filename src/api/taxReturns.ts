import { useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createTaxReturnsKey } from './documents';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import type { ResponseBody } from './types';

export type TaxYearSummary = ResponseBody<
  'get',
  '/tax-returns'
>['items'][number];
export type TaxReturn = ResponseBody<'get', '/tax-returns/{year}'>;
export type MissingCertificate = TaxReturn['missingCertificates'][number];

export function useTaxYears() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: [...createTaxReturnsKey(accountId), 'years'],
    queryFn: ({ signal }) => api.get('/tax-returns', { accountId, signal }),
  });
}

export function useTaxReturn(year: number) {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: [...createTaxReturnsKey(accountId), year],
    queryFn: ({ signal }) =>
      api.get('/tax-returns/{year}', { accountId, path: { year }, signal }),
  });
}

/** Dismisses or restores the hint that the certificate `documentId` has no successor for `year`. */
export function useSetHintDismissed(year: number) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: ({
      documentId,
      isDismissed,
    }: Pick<MissingCertificate, 'documentId' | 'isDismissed'>) => {
      const path = '/tax-returns/{year}/dismissed-hints/{document_id}';
      const options = { accountId, path: { year, document_id: documentId } };
      return isDismissed ? api.put(path, options) : api.delete(path, options);
    },
    onSettled: (_result, _error, { documentId }) =>
      invalidateAfterEvent(createDocumentEvent(documentId)),
  });
}
