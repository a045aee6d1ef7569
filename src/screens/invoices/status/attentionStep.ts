import type { TFunction } from 'i18next';

import type { Payment } from '../../../api/payments';
import { formatDate, getToday } from '../../../utils/dates';
import type { TimelineStep } from './timelineSteps';

/** Whether an unsettled payment waits for the user rather than for its bank. */
export function needsAttention({ notice, isOverdue }: Payment): boolean {
  return notice !== null || isOverdue;
}

function getApprovalKey({ isOverdue, executionDate }: Payment) {
  if (isOverdue) {
    return 'overdue';
  }
  return executionDate > getToday() ? 'before' : 'now';
}

function getOverdueKey({ sourceType, acceptedAt }: Payment) {
  // The e-banking does not show such a payment, although Couvert can still submit it.
  return sourceType === 'bank' && acceptedAt === null
    ? 'unaccepted'
    : sourceType;
}

/** Returns the step of a payment for which `needsAttention` holds. */
export function createAttentionStep(
  payment: Payment,
  t: TFunction,
): TimelineStep {
  const { notice, sourceType, bankAccount, executionDate } = payment;
  const bankName = bankAccount?.bankName ?? '';
  if (notice === 'awaiting_approval' && bankAccount) {
    return {
      title: t('invoices.timeline.approval.title'),
      subtitle: t(`invoices.timeline.approval.${getApprovalKey(payment)}`, {
        bankName,
        date: formatDate(executionDate),
      }),
      icon: 'hourglass-outline',
      state: 'attention',
    };
  }
  if (notice === 'outcome_unknown') {
    return {
      title: t('invoices.timeline.unknown.title'),
      subtitle: t(`invoices.timeline.unknown.${sourceType}`, { bankName }),
      icon: 'help',
      state: 'attention',
    };
  }
  return {
    title: t('invoices.timeline.overdue.title'),
    subtitle: t(`invoices.timeline.overdue.${getOverdueKey(payment)}`, {
      bankName,
    }),
    icon: 'help',
    state: 'attention',
  };
}
