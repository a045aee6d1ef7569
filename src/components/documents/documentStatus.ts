import type { TFunction } from 'i18next';

import type { DocumentSummary } from '../../api/documents';
import { getReminderState } from '../../api/documentViews';
import type { Tone } from '../../theme/themes';
import { formatDate, formatShortDate, getToday } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getStatusPill } from '../invoices/invoiceTexts';
import type { IconName } from '../ui/Icon';

const SOURCE_ICONS = {
  email: 'at',
  scan: 'scan-outline',
  upload: 'cloud-upload-outline',
  redirect: 'mail-outline',
} as const satisfies Record<DocumentSummary['source'], IconName>;

export const EXTRACTION_ICONS = {
  pending: 'hourglass-outline',
  completed: 'document-text-outline',
  password_protected: 'lock-closed-outline',
  damaged: 'warning-outline',
  failed: 'warning-outline',
} as const satisfies Record<DocumentSummary['extractionStatus'], IconName>;

/** A pill if it has a `tone`, and otherwise plain metadata. */
export type StatusLabel = { label: string; icon: IconName; tone?: Tone };

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatPageCount(
  t: TFunction,
  pageCount: number | null,
): string | null {
  return pageCount ? t('postbox.pageCount', { count: pageCount }) : null;
}

/** Returns the third line of a postbox row: its pills, or else its source, pages and date. */
export function getStatusLabels(
  t: TFunction,
  document: DocumentSummary,
): StatusLabel[] {
  const { extractionStatus, assignee, source, invoice } = document;
  const labels = invoice
    ? [getInvoiceLabel(t, invoice)]
    : getReceiptLabels(document);

  if (extractionStatus !== 'completed' && labels.length === 0) {
    labels.push({
      label: t(`postbox.extraction.labels.${extractionStatus}`),
      icon: EXTRACTION_ICONS[extractionStatus],
      tone: extractionStatus === 'pending' ? 'neutral' : 'warning',
    });
  }
  labels.push(...getReminderLabels(t, document));
  if (document.status === 'archived') {
    labels.push({ label: t('postbox.archived'), icon: 'archive-outline' });
  } else if (document.status === 'processed') {
    labels.push({
      label: t('postbox.processed'),
      icon: 'checkmark',
      tone: 'success',
    });
  } else if (assignee) {
    labels.push({
      label: t('postbox.assignedTo', { name: assignee.name }),
      icon: 'person-outline',
      tone: 'neutral',
    });
  }
  if (labels.length === 0) {
    labels.push(...getDetailLabels(t, document));
  }
  if (labels.length === 0) {
    labels.push({
      label: joinDetails(
        t(`postbox.sources.${source}`),
        formatPageCount(t, document.pageCount),
        document.documentDate && formatDate(document.documentDate),
      ),
      icon: SOURCE_ICONS[source],
    });
  }
  return labels;
}

export function getTaxYearLabel(t: TFunction, year: number): StatusLabel {
  return {
    label: t('details.taxYearPill', { year }),
    icon: 'calculator-outline',
    tone: 'neutral',
  };
}

/** Returns the pill of a deadline that has not passed, else that of the tax year. */
function getDetailLabels(
  t: TFunction,
  { deadline, taxYear }: DocumentSummary,
): StatusLabel[] {
  if (deadline && deadline >= getToday()) {
    const label = t('details.deadlinePill', {
      date: formatShortDate(deadline),
    });
    return [{ label, icon: 'calendar-outline', tone: 'warning' }];
  }
  return taxYear ? [getTaxYearLabel(t, taxYear)] : [];
}

function getReminderLabels(
  t: TFunction,
  document: DocumentSummary,
): StatusLabel[] {
  const { reminder } = document;
  const state = getReminderState(document);
  if (!reminder || !state) {
    return [];
  }
  const date = formatShortDate(reminder.dueDate);
  return state === 'due'
    ? [
        {
          label: reminder.note ?? t('reminders.due'),
          icon: 'alarm',
          tone: 'warning',
        },
      ]
    : [{ label: t('reminders.reminderOn', { date }), icon: 'alarm-outline' }];
}

function getReceiptLabels({ receiptAmount }: DocumentSummary): StatusLabel[] {
  if (!receiptAmount) {
    return [];
  }
  const label = formatMoney(receiptAmount.amount, receiptAmount.currency);
  return [{ label, icon: 'cash-outline', tone: 'neutral' }];
}

function getInvoiceLabel(
  t: TFunction,
  invoice: NonNullable<DocumentSummary['invoice']>,
): StatusLabel {
  const { status, amount, currency, invoiceCount } = invoice;
  const statusPill = getStatusPill(status, t);
  // Several slips can be alternatives, such as instalments and their total, so they are not summed.
  const label =
    invoiceCount > 1
      ? t('postbox.invoiceCount', { count: invoiceCount })
      : joinDetails(
          status === 'open' ? t('postbox.invoice') : statusPill.label,
          amount && currency && formatMoney(amount, currency),
        );
  return { label, icon: 'receipt-outline', tone: statusPill.tone };
}
