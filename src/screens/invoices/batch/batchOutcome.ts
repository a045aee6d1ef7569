import type { TFunction } from 'i18next';

import { ApiError, type ApiErrorCode } from '../../../api/ApiError';
import {
  translateError,
  translateFieldError,
} from '../../../api/errorMessages';
import type { Invoice } from '../../../api/invoices';
import type { PaymentResult } from '../../../api/paymentBatches';
import type { Payment } from '../../../api/payments';
import type { BatchItem } from './useBatchSubmission';

export interface Failure {
  invoice: Invoice;
  message: string;
}

export interface BatchOutcome {
  /** The payments that are scheduled or executed. */
  payments: Payment[];
  failures: Failure[];
  /** The items for which neither a payment nor a refusal is known. */
  unconfirmedItems: BatchItem[];
}

/** Combines the responses to the confirmation with `currentPayments`, which are more recent. */
export function getBatchOutcome(
  items: BatchItem[],
  results: PaymentResult[],
  currentPayments: Payment[],
  t: TFunction,
): BatchOutcome {
  const outcome: BatchOutcome = {
    payments: [],
    failures: [],
    unconfirmedItems: [],
  };
  for (const item of items) {
    const { invoice } = item;
    const result = results.find(({ invoiceId }) => invoiceId === invoice.id);
    const payment =
      currentPayments.find(({ invoiceId }) => invoiceId === invoice.id) ??
      result?.payment;
    const message = payment
      ? describePaymentFailure(payment, t)
      : result?.refusal && describeRefusal(result.refusal, t);

    if (message) {
      outcome.failures.push({ invoice, message });
    } else if (payment) {
      outcome.payments.push(payment);
    } else {
      outcome.unconfirmedItems.push(item);
    }
  }
  return outcome;
}

function describePaymentFailure(payment: Payment, t: TFunction): string | null {
  if (payment.status === 'rejected') {
    return payment.bankMessage ?? t('invoices.confirmation.result.failed');
  }
  return payment.status === 'cancelled'
    ? t('invoices.confirmation.result.open')
    : null;
}

function describeRefusal(
  { code, fieldErrors }: NonNullable<PaymentResult['refusal']>,
  t: TFunction,
): string {
  if (code === 'warning_not_confirmed') {
    return t('paySeveral.result.newWarning');
  }
  const fieldCode = Object.values(fieldErrors).at(0);
  return fieldCode
    ? translateFieldError(fieldCode)
    : translateError(new ApiError(code as ApiErrorCode));
}
