import type { BankAccount } from '../../../api/bankAccounts';
import type { InvoiceDetail } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { getToday } from '../../../utils/dates';
import { toCents } from '../../../utils/money';
import {
  resolvePaymentSource,
  TRANSACTION_SOURCE_ID,
  type PaymentSource,
} from './paymentSource';

/** The source and date of a payment that is not confirmed yet. */
export interface PaymentDraft extends PaymentSource {
  executionDate: string;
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
export function resolvePaymentDraft({
  detail,
  account,
  bankAccounts,
  chosenSourceId,
  chosenDate,
}: DraftInput): PaymentDraft {
  const executionDate = chosenDate ?? getDefaultDate(detail);
  const source = resolvePaymentSource(
    {
      account,
      bankAccounts,
      chosenId: chosenSourceId ?? getPreviousSourceId(detail),
      debitCents: detail.transactionAccountError
        ? null
        : toCents(detail.invoice.amount ?? '0'),
    },
    findDateError(detail, executionDate) !== null,
  );
  return { ...source, executionDate };
}

export function findDateError(
  { latestExecutionDate }: Pick<InvoiceDetail, 'latestExecutionDate'>,
  executionDate: string,
) {
  if (executionDate < getToday()) {
    return 'past';
  }
  return executionDate > latestExecutionDate ? 'tooLate' : null;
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
