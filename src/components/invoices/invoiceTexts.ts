import type { TFunction } from 'i18next';

import type { BankAccount } from '../../api/bankAccounts';
import type { Invoice, InvoiceStatus } from '../../api/invoices';
import { countDaysUntil, formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import type { StatusPillProps } from '../ui/StatusPill';

const DUE_SOON_DAY_COUNT = 3;

const STATUS_APPEARANCES = {
  open: { tone: 'accent' },
  scheduled: { tone: 'info', icon: 'time-outline' },
  paid: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'close-circle' },
} satisfies Record<InvoiceStatus, Partial<StatusPillProps>>;

export function getStatusPill(
  status: InvoiceStatus,
  t: TFunction,
): StatusPillProps {
  return {
    label: t(`invoices.status.${status}`),
    ...STATUS_APPEARANCES[status],
  };
}

export function getOverduePill(t: TFunction): StatusPillProps {
  return { label: t('invoices.overdue'), tone: 'danger', isSolid: true };
}

/** Returns the most urgent fact about `invoice`, or null for an unremarkable open invoice. */
export function getListPill(
  invoice: Invoice,
  t: TFunction,
): StatusPillProps | null {
  if (invoice.isOverdue) {
    return getOverduePill(t);
  }
  if (invoice.status !== 'open') {
    return getStatusPill(invoice.status, t);
  }
  if (invoice.needsCheck) {
    return { label: t('invoices.checkDetails'), tone: 'warning' };
  }
  const dayCount =
    invoice.dueDate === null ? Infinity : countDaysUntil(invoice.dueDate);
  if (dayCount < 0 || dayCount > DUE_SOON_DAY_COUNT) {
    return null;
  }
  const label =
    dayCount === 0
      ? t('invoices.dueToday')
      : t('invoices.dueInDays', { count: dayCount });
  return { label, tone: 'warning' };
}

/** Returns the due date of an open invoice, and otherwise the date of its status. */
export function describeInvoiceDate(invoice: Invoice, t: TFunction): string {
  const date = invoice.statusDate ?? invoice.dueDate;
  return date === null
    ? t('invoices.noDueDate')
    : t(`invoices.statusDate.${invoice.status}`, { date: formatDate(date) });
}

export function getCreditorName(invoice: Invoice, t: TFunction): string {
  return (
    invoice.creditorName ??
    invoice.document?.title ??
    t('invoices.unknownCreditor')
  );
}

/** Returns null for the only slip of a document. */
export function describeSlipPosition(
  invoice: Invoice,
  t: TFunction,
): string | null {
  return invoice.slipCount > 1
    ? t('invoices.slips.position', {
        number: invoice.slipNumber,
        total: invoice.slipCount,
        title: invoice.document?.title,
      })
    : null;
}

/** Returns null unless `invoice` is unpaid and was exported for e-banking. */
export function describeExport(
  { status, exportDate }: Invoice,
  t: TFunction,
): string | null {
  return exportDate && isUnpaid(status)
    ? t('ebanking.exportedOn', { date: formatDate(exportDate) })
    : null;
}

export function isUnpaid(status: InvoiceStatus): boolean {
  return status === 'open' || status === 'failed';
}

export function describeCheck(
  { checkedAt, checkedBy }: Invoice,
  t: TFunction,
): string | null {
  if (!checkedAt) {
    return null;
  }
  return checkedBy
    ? t('collaboration.checkedBy', { name: checkedBy.name })
    : t('collaboration.checked');
}

export function describeAssignee(
  { assignee }: Invoice,
  t: TFunction,
): string | null {
  return assignee && t('postbox.assignedTo', { name: assignee.name });
}

export function describeAmount(
  { amount, currency }: Pick<Invoice, 'amount' | 'currency'>,
  t: TFunction,
): string {
  return amount === null
    ? t('invoices.noAmount')
    : formatMoney(amount, currency ?? '').trim();
}

export function describeInvoice(invoice: Invoice, t: TFunction): string {
  return `${getCreditorName(invoice, t)} · ${describeAmount(invoice, t)}`;
}

export function getPayLabel(
  { amount, currency }: Pick<Invoice, 'amount' | 'currency'>,
  t: TFunction,
): string {
  return amount === null || currency === null
    ? t('invoices.pay.withoutAmount')
    : t('invoices.pay.withAmount', { amount: formatMoney(amount, currency) });
}

/** A null `bankAccount` denotes the transaction account. */
export function describeSource(
  bankAccount: BankAccount | null,
  t: TFunction,
): string {
  return bankAccount
    ? `${bankAccount.bankName} · ${bankAccount.ibanMasked.slice(-4)}`
    : t('banking.transactionAccount.title');
}
