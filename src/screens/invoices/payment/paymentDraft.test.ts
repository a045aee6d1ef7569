import { buildAccount } from '../../../../test/factories/accounts';
import {
  buildBankAccount,
  buildInvoiceDetail,
  buildPayment,
} from '../../../../test/factories/payments';
import type { Payment } from '../../../api/payments';
import { resolvePaymentDraft, type DraftInput } from './paymentDraft';

const BANK_ACCOUNTS = [
  buildBankAccount({ id: 'expired', status: 'expired' }),
  buildBankAccount({ id: 'active' }),
  buildBankAccount({ id: 'second' }),
];

function resolveDraft(overrides: Partial<DraftInput> = {}) {
  return resolvePaymentDraft({
    detail: buildInvoiceDetail({ amount: '80.00' }),
    account: buildAccount({ balanceChf: '500.00' }),
    bankAccounts: BANK_ACCOUNTS,
    ...overrides,
  });
}

function resolveAfterCancellation(payment: Partial<Payment>) {
  const cancelledPayment = buildPayment({ status: 'cancelled', ...payment });
  return resolveDraft({ detail: buildInvoiceDetail({}, { cancelledPayment }) });
}

describe('source', () => {
  it('defaults to the first active bank account', () => {
    expect(resolveDraft().sourceId).toBe('active');
  });

  it.each([
    ['80.00', 'transaction'],
    ['79.99', null],
  ])(
    'without a bank and with a balance of %s defaults to %s',
    (balanceChf, expected) => {
      const account = buildAccount({ balanceChf });

      expect(resolveDraft({ account, bankAccounts: [] }).sourceId).toBe(
        expected,
      );
    },
  );

  it('has no default while the bank accounts load', () => {
    expect(resolveDraft({ bankAccounts: undefined }).sourceId).toBeNull();
  });

  it('can be the transaction account by choice while the bank accounts load', () => {
    expect(
      resolveDraft({ bankAccounts: undefined, chosenSourceId: 'transaction' })
        .blocker,
    ).toBeNull();
  });

  it('is not replaced when the chosen bank account expires', () => {
    expect(resolveDraft({ chosenSourceId: 'expired' }).blocker).toBe(
      'noSource',
    );
  });

  it('is never a transaction account that the server refuses', () => {
    const detail = buildInvoiceDetail(
      { currency: 'EUR' },
      { transactionAccountError: 'transaction_account_chf_only' },
    );

    expect(
      resolveDraft({ detail, chosenSourceId: 'transaction' }).sourceId,
    ).toBeNull();
  });

  it.each([
    ['second', BANK_ACCOUNTS[2]],
    ['transaction', null],
  ])('stays %s after a cancellation', (expected, bankAccount) => {
    expect(resolveAfterCancellation({ bankAccount }).sourceId).toBe(expected);
  });
});

describe('execution date at 00:30 on 10 January in Zurich', () => {
  beforeEach(() =>
    jest.useFakeTimers({ now: new Date('2027-01-09T23:30:00Z') }),
  );
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-01-15', '2027-01-15'],
    ['2027-01-09', '2027-01-10'],
  ])(
    'for the proposed date %s defaults to %s',
    (defaultExecutionDate, expected) => {
      const detail = buildInvoiceDetail({ defaultExecutionDate });

      expect(resolveDraft({ detail }).executionDate).toBe(expected);
    },
  );

  it('blocks the payment if it was chosen and is past', () => {
    expect(resolveDraft({ chosenDate: '2027-01-09' })).toMatchObject({
      executionDate: '2027-01-09',
      blocker: 'invalidDate',
    });
  });

  it.each([
    ['2027-01-12', '2027-01-12'],
    ['2027-01-09', '2099-01-15'],
  ])('after cancelling a payment for %s is %s', (executionDate, expected) => {
    expect(resolveAfterCancellation({ executionDate }).executionDate).toBe(
      expected,
    );
  });
});
