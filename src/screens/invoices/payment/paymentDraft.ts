import type { BankAccount } from '../../../api/bankAccounts';
import type { InvoiceDetail } from '../../../api/invoices';
import { isBalanceBlocked } from '../../../api/transactionAccount';
import type { Schemas } from '../../../api/types';
import { getToday } from '../../../utils/dates';
import { toCents } from '../../../utils/money';

/** The source id of the transaction account. Every other source id is a bank account id. */
export const TRANSACTION_SOURCE_ID = 'transaction';

/** The source and date of a payment that is not confirmed yet. */
export interface PaymentDraft {
  sourceId: string | null;
  bankAccount: BankAccount | null;
  executionDate: string;
  /** The reason why a valid invoice cannot be paid this way. */
  blocker:
    | 'addressUnverified'
    | 'noSource'
    | 'balanceBlocked'
    | 'balanceTooLow'
    | 'invalidDate'
    | null;
}

export interface DraftInput {
  detail: InvoiceDetail;
  account: Schemas['Account'];
  /** Undefined until they have loaded. */
  bankAccounts: BankAccount[] | undefined;
  chosenSourceId?: string;
  chosenDate?: string;
}

/** Completes the user's choices with those of a cancelled or rejected payment, then with defaults. */
export function resolvePaymentDraft(input: DraftInput): PaymentDraft {
  const sourceId = resolveSourceId(input);
  const executionDate = input.chosenDate ?? getDefaultDate(input.detail);
  return {
    sourceId,
    bankAccount: input.bankAccounts?.find(({ id }) => id === sourceId) ?? null,
    executionDate,
    blocker: findBlocker(input, sourceId, executionDate),
  };
}

export function findDateError(detail: InvoiceDetail, executionDate: string) {
  if (executionDate < getToday()) {
    return 'past';
  }
  return executionDate > detail.latestExecutionDate ? 'tooLate' : null;
}

function getPreviousPayment({ payment, cancelledPayment }: InvoiceDetail) {
  return payment ?? cancelledPayment;
}

function getDefaultDate(detail: InvoiceDetail): string {
  const today = getToday();
  const candidateDates = [
    getPreviousPayment(detail)?.executionDate,
    detail.invoice.defaultExecutionDate,
  ];
  return candidateDates.find(date => date && date >= today) ?? today;
}

function getPreviousSourceId(detail: InvoiceDetail): string | null {
  const payment = getPreviousPayment(detail);
  return payment && (payment.bankAccount?.id ?? TRANSACTION_SOURCE_ID);
}

/** A chosen source that has become unusable is not replaced, so that no other account is debited. */
function resolveSourceId(input: DraftInput): string | null {
  const { detail, bankAccounts } = input;
  const usableIds = (bankAccounts ?? [])
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  if (!detail.transactionAccountError) {
    usableIds.push(TRANSACTION_SOURCE_ID);
  }

  const chosenId = input.chosenSourceId ?? getPreviousSourceId(detail);
  if (chosenId) {
    return usableIds.includes(chosenId) ? chosenId : null;
  }
  if (bankAccounts === undefined) {
    return null;
  }
  return (
    usableIds.find(
      id => id !== TRANSACTION_SOURCE_ID || findBalanceBlocker(input) === null,
    ) ?? null
  );
}

function findBalanceBlocker({ detail, account }: DraftInput) {
  if (isBalanceBlocked(account)) {
    return 'balanceBlocked';
  }
  return toCents(detail.invoice.amount ?? '0') > toCents(account.balanceChf)
    ? 'balanceTooLow'
    : null;
}

function findBlocker(
  input: DraftInput,
  sourceId: string | null,
  executionDate: string,
): PaymentDraft['blocker'] {
  if (input.account.needsAddressVerification) {
    return 'addressUnverified';
  }
  if (sourceId === null) {
    return 'noSource';
  }
  if (findDateError(input.detail, executionDate)) {
    return 'invalidDate';
  }
  return sourceId === TRANSACTION_SOURCE_ID ? findBalanceBlocker(input) : null;
}
