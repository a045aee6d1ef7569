import { expect } from '@playwright/test';
import type { TestAccount } from './accounts';
import { devApi } from './devApi';

type Behavior =
  | 'hold'
  | 'await_approval'
  | 'lose_response'
  | 'reject'
  | 'execute_on_date'
  | 'time_out_before_accepting'
  | 'time_out_after_accepting';

interface BankPayment {
  paymentId: string;
  iban: string;
  amount: string;
  status: string;
}

/** Makes the fake bank apply `behavior` to the next payment with `reference`. */
export async function setBankBehavior(reference: string, behavior: Behavior) {
  await devApi.post('/bank/behaviors', { reference, behavior });
}

/** Returns the payments with `reference` that reached the bank, oldest first. */
export async function listBankPayments(reference: string) {
  const params = { reference };
  return (await devApi.get<BankPayment[]>('/bank/payments', { params })).data;
}

/** Waits until a payment with `reference` reaches the bank, then applies `action` to it. */
export async function settleBankPayment(
  reference: string,
  action: 'send' | 'release' | 'reject',
) {
  await expect.poll(() => listBankPayments(reference)).not.toEqual([]);
  const { paymentId } = (await listBankPayments(reference)).at(-1)!;
  await devApi.post(`/bank/payments/${paymentId}/${action}`);
}

export async function expireConsent(account: TestAccount, bankId: string) {
  await devApi.post(
    `/accounts/${account.accountId}/banks/${bankId}/expire-consent`,
  );
}

export async function creditTopUp(account: TestAccount, amount: string) {
  await devApi.post(`/accounts/${account.accountId}/top-ups`, { amount });
}

export async function reverseTopUp(account: TestAccount, amount: string) {
  await devApi.post(`/accounts/${account.accountId}/reversals`, { amount });
}
