import type { BankAccount } from '../../../api/bankAccounts';
import type { Invoice } from '../../../api/invoices';
import type {
  PayableInvoice,
  PaymentReview,
} from '../../../api/invoiceSelection';
import type { Schemas } from '../../../api/types';
import { getToday } from '../../../utils/dates';
import { findDateError } from '../payment/paymentDraft';
import {
  resolvePaymentSource,
  resolveSourceId,
  TRANSACTION_SOURCE_ID,
  type PaymentSource,
} from '../payment/paymentSource';
import { sumCents } from './currencyTotals';

export interface DraftPayment extends PayableInvoice {
  executionDate: string;
}

export interface Exclusion {
  invoice: Invoice;
  reason: Schemas['ExcludedInvoice']['reason'] | 'needs_bank_account';
}

/** The source and dates of several payments that are not confirmed yet. */
export interface BatchDraft extends PaymentSource {
  payments: DraftPayment[];
  exclusions: Exclusion[];
  /** Set if the transaction account can pay none of the invoices. */
  transactionAccountError: PayableInvoice['transactionAccountError'];
}

interface BatchDraftInput {
  review: PaymentReview;
  account: Schemas['Account'];
  bankAccounts: BankAccount[] | undefined;
  chosenSourceId: string | undefined;
  chosenDatesByInvoiceId: Record<string, string | undefined>;
}

/** Completes the user's choices with defaults, and leaves out what the source cannot pay. */
export function resolveBatchDraft({
  review: { payable, excluded },
  account,
  bankAccounts,
  chosenSourceId,
  chosenDatesByInvoiceId,
}: BatchDraftInput): BatchDraft {
  const balanceItems = payable.filter(item => !item.transactionAccountError);
  const canUseBalance = balanceItems.length > 0;
  const sourceInput = {
    account,
    bankAccounts,
    chosenId: chosenSourceId,
    debitCents: canUseBalance
      ? sumCents(balanceItems.map(({ invoice }) => invoice))
      : null,
  };
  const isFromBalance = resolveSourceId(sourceInput) === TRANSACTION_SOURCE_ID;
  const payments = (isFromBalance ? balanceItems : payable).map(item => ({
    ...item,
    executionDate:
      chosenDatesByInvoiceId[item.invoice.id] ?? getDefaultDate(item.invoice),
  }));
  const sourceExclusions = payable
    .filter(item => isFromBalance && item.transactionAccountError)
    .map(({ invoice }) => ({ invoice, reason: 'needs_bank_account' as const }));
  const hasDateError = payments.some(payment =>
    findDateError(payment, payment.executionDate),
  );

  return {
    ...resolvePaymentSource(sourceInput, hasDateError),
    payments,
    exclusions: [...excluded, ...sourceExclusions],
    transactionAccountError: canUseBalance
      ? null
      : (payable.at(0)?.transactionAccountError ?? null),
  };
}

/** Puts payments with a warning first, since the confirmation is reachable without scrolling. */
export function sortByWarnings(payments: DraftPayment[]): DraftPayment[] {
  return [...payments].sort(
    (first, second) => getWarningRank(second) - getWarningRank(first),
  );
}

function getWarningRank({ warnings }: DraftPayment): number {
  return warnings.some(({ kind }) => kind === 'changed_details')
    ? 2
    : Math.min(warnings.length, 1);
}

/** The server's default is outdated once the review has been open over midnight. */
function getDefaultDate({ defaultExecutionDate }: Invoice): string {
  const today = getToday();
  return defaultExecutionDate < today ? today : defaultExecutionDate;
}
