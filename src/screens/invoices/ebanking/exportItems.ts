import type { TFunction } from 'i18next';

import { translateFieldError } from '../../../api/errorMessages';
import type { InvoiceDetail } from '../../../api/invoices';
import type { PayableInvoice } from '../../../api/invoiceSelection';
import {
  MAX_QR_BILL_COUNT,
  type InvoiceExport,
} from '../../../api/paymentFiles';
import {
  describeInvoice,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import { getToday } from '../../../utils/dates';
import { formatCurrencyTotals } from '../batch/currencyTotals';
import { findDateError } from '../payment/paymentDraft';

/** An invoice to export, as the user saw it. */
export interface ExportItem extends Pick<
  InvoiceDetail,
  'invoice' | 'warnings' | 'qrBillError'
> {
  executionDate: string;
}

/** Moves a `chosenDate` that Pay would refuse to the nearest valid date. */
export function createExportItem(
  payable: PayableInvoice | InvoiceDetail,
  chosenDate = payable.invoice.defaultExecutionDate,
): ExportItem {
  const { invoice, warnings, qrBillError, latestExecutionDate } = payable;
  const nearestDates = { past: getToday(), tooLate: latestExecutionDate };
  const dateError = findDateError(payable, chosenDate);
  const executionDate = dateError ? nearestDates[dateError] : chosenDate;
  return { invoice, warnings, qrBillError, executionDate };
}

/** Returns the request that confirms the versions and warnings of `items`. */
export function buildInvoiceExport(items: ExportItem[]): InvoiceExport {
  return {
    invoiceIds: items.map(({ invoice }) => invoice.id),
    confirmations: Object.fromEntries(
      items.map(({ invoice, warnings, executionDate }) => [
        invoice.id,
        {
          invoiceVersion: invoice.version,
          executionDate,
          confirmedWarnings: warnings.map(({ kind }) => kind),
          duplicateInvoiceId: warnings.find(
            ({ kind }) => kind === 'possible_duplicate',
          )?.earlierInvoice?.id,
        },
      ]),
    ),
  };
}

export function describeItems(items: ExportItem[], t: TFunction): string {
  const invoices = items.map(({ invoice }) => invoice);
  if (invoices.length === 1) {
    return describeInvoice(invoices[0], t);
  }
  return [
    t('paySeveral.selection.invoiceCount', { count: invoices.length }),
    ...formatCurrencyTotals(invoices),
  ].join(' · ');
}

/** Returns why `items` cannot be shared as QR-bills, or null if they can. */
export function describeQrBillError(
  items: ExportItem[],
  t: TFunction,
): string | null {
  if (items.length > MAX_QR_BILL_COUNT) {
    return t('ebanking.qrBill.tooMany', { limit: MAX_QR_BILL_COUNT });
  }
  const item = items.find(({ qrBillError }) => qrBillError);
  if (!item?.qrBillError) {
    return null;
  }
  const reason = translateFieldError(item.qrBillError);
  return items.length > 1
    ? `${getCreditorName(item.invoice, t)}: ${reason}`
    : reason;
}
