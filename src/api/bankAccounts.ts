import { useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';

export type Bank = Schemas['Bank'];
export type BankAccount = Schemas['BankAccount'];
export type ConsentResult = Schemas['ConsentResult'];
export type OfferedAccount = Schemas['OfferedAccount'];

export function useBanks() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'banks', 'list'),
    queryFn: ({ signal }) => api.get('/banks', { accountId, signal }),
    select: list => list.items,
  });
}

export function useBankAccounts() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'bankAccounts'),
    queryFn: ({ signal }) => api.get('/bank-accounts', { accountId, signal }),
    select: list => list.items,
  });
}

export function useRemoveBankAccount(bankAccountId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: () =>
      api.delete('/bank-accounts/{bank_account_id}', {
        accountId,
        path: { bank_account_id: bankAccountId },
      }),
    // Not awaited: the refetch unmounts the caller, whose own onSuccess would then not run.
    onSuccess: () => {
      invalidate('bank_account_changed');
    },
  });
}

/** Opens the bank's consent page in the system browser. The bank returns by a deep link. */
export function useStartBankConsent() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const { links } = useServices();
  return useMutation({
    mutationFn: (body: Schemas['ConsentStart']) =>
      api.post('/bank-consents', { accountId, body }),
    onSuccess: consentPage => links.openInBrowser(consentPage.authorizationUrl),
  });
}

export function useCompleteBankConsent() {
  const api = useApi();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (body: Schemas['ConsentCompletion']) =>
      api.post('/bank-consents/complete', { body }),
    onSuccess: () => invalidate('bank_account_changed', 'invoice_changed'),
  });
}

export function useSelectBankAccounts() {
  const api = useApi();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (body: Schemas['AccountSelection']) =>
      api.post('/bank-consents/accounts', { body }),
    onSuccess: () => invalidate('bank_account_changed', 'invoice_changed'),
  });
}
