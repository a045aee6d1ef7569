import type { TFunction } from 'i18next';

import type { Payment } from '../../../api/payments';
import { formatDate, getToday } from '../../../utils/dates';
import type { TimelineStep } from './timelineSteps';

/** Whether an unsettled payment waits for the user rather than for its bank. */
export function needsAttention({ notice, isOverdue }: Payment): boolean {
  return notice !== null || isOverdue;
}

/** Returns the step of a payment for which `needsAttention` holds. */
export function createAttentionStep(
  { notice, sourceType, bankAccount, executionDate }: Payment,
  t: TFunction,
): TimelineStep {
  const bankName = bankAccount?.bankName ?? '';
  if (notice === 'awaiting_approval' && bankAccount) {
    return {
      title: t('invoices.timeline.approval.title'),
      subtitle:
        executionDate > getToday()
          ? t('invoices.timeline.approval.before', {
              bankName,
              date: formatDate(executionDate),
            })
          : t('invoices.timeline.approval.now', { bankName }),
      icon: 'hourglass-outline',
      state: 'attention',
    };
  }
  const cause = notice === 'outcome_unknown' ? 'unknown' : 'overdue';
  return {
    title: t(`invoices.timeline.${cause}.title`),
    subtitle: t(`invoices.timeline.${cause}.${sourceType}`, { bankName }),
    icon: 'help',
    state: 'attention',
  };
}
