import type { BankAccount } from '../../../api/bankAccounts';
import type { Invoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { getToday } from '../../../utils/dates';
import { toCents } from '../../../utils/money';

/** The source id of the transaction account. Every other source id is a bank account id. */
export const TRANSACTION_SOURCE_ID = 'transaction';

/** The reason why a valid invoice cannot be paid. */
export type PaymentBlocker = 'addressUnverified' | 'noSource' | 'balanceTooLow';

export type PaymentChoices = {
  sourceId?: string;
  executionDate?: string;
};

export type PaymentFunds = Pick<
  Schemas['Account'],
  'balanceChf' | 'needsAddressVerification'
> & {
  bankAccounts: BankAccount[];
};

export type PaymentOptions = {
  sourceId: string | null;
  bankAccount: BankAccount | null;
  executionDate: string;
  blocker: PaymentBlocker | null;
};

function exceedsBalance(invoice: Invoice, funds: PaymentFunds): boolean {
  return toCents(invoice.amount ?? '0') > toCents(funds.balanceChf);
}

/** A chosen source that has become unusable is not replaced, so that no other account is debited. */
function resolveSourceId(
  invoice: Invoice,
  funds: PaymentFunds,
  chosenId?: string,
): string | null {
  const usableIds = funds.bankAccounts
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  if (invoice.currency !== 'EUR') {
    usableIds.push(TRANSACTION_SOURCE_ID);
  }
  if (chosenId !== undefined) {
    return usableIds.includes(chosenId) ? chosenId : null;
  }
  return (
    usableIds.find(
      id => id !== TRANSACTION_SOURCE_ID || !exceedsBalance(invoice, funds),
    ) ?? null
  );
}

function findBlocker(
  invoice: Invoice,
  funds: PaymentFunds,
  sourceId: string | null,
): PaymentBlocker | null {
  if (funds.needsAddressVerification) {
    return 'addressUnverified';
  }
  if (sourceId === null) {
    return 'noSource';
  }
  return sourceId === TRANSACTION_SOURCE_ID && exceedsBalance(invoice, funds)
    ? 'balanceTooLow'
    : null;
}

/** Completes the user's `choices` with defaults. The execution date is never in the past. */
export function resolvePaymentOptions(
  invoice: Invoice,
  funds: PaymentFunds,
  choices: PaymentChoices,
): PaymentOptions {
  const sourceId = resolveSourceId(invoice, funds, choices.sourceId);
  const requestedDate = choices.executionDate ?? invoice.defaultExecutionDate;
  const today = getToday();
  return {
    sourceId,
    bankAccount: funds.bankAccounts.find(({ id }) => id === sourceId) ?? null,
    executionDate: requestedDate < today ? today : requestedDate,
    blocker: findBlocker(invoice, funds, sourceId),
  };
}
