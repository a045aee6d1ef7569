import type { TFunction } from 'i18next';

import type { Payment } from '../../../api/payments';
import type { IconName } from '../../../components/ui/Icon';
import { formatDate, formatDateTime, toZurichDate } from '../../../utils/dates';
import { createAttentionStep, needsAttention } from './attentionStep';

export type TimelineStep = {
  title: string;
  subtitle: string;
  icon: IconName;
  state: 'done' | 'current' | 'attention' | 'upcoming' | 'failed';
};

type Viewer = { userId: string; canCancel: boolean };

function createDoneStep(title: string, timestamp: string): TimelineStep {
  return {
    title,
    subtitle: formatDateTime(timestamp),
    icon: 'checkmark',
    state: 'done',
  };
}

function getConfirmationTitle(
  { confirmedBy }: Payment,
  userId: string,
  t: TFunction,
): string {
  if (confirmedBy === null) {
    return t('invoices.timeline.confirmed');
  }
  return confirmedBy.id === userId
    ? t('invoices.timeline.confirmedByYou')
    : t('invoices.timeline.confirmedBy', { name: confirmedBy.name });
}

function describePendingState(
  { bankAccount }: Payment,
  canCancel: boolean,
  t: TFunction,
): string {
  if (bankAccount?.status === 'expired') {
    return t('invoices.timeline.statusUnknown');
  }
  return t(
    canCancel
      ? 'invoices.timeline.cancellable'
      : 'invoices.timeline.notSentYet',
  );
}

function createPendingSteps(
  payment: Payment,
  canCancel: boolean,
  t: TFunction,
): TimelineStep[] {
  return [
    {
      title: t('invoices.timeline.scheduled'),
      subtitle: describePendingState(payment, canCancel, t),
      icon: 'time-outline',
      state: 'current',
    },
    {
      title: t(`invoices.timeline.sent.${payment.sourceType}`),
      subtitle: t('invoices.timeline.expectedOn', {
        date: formatDate(payment.executionDate),
      }),
      icon: 'paper-plane-outline',
      state: 'upcoming',
    },
  ];
}

function createOutcomeStep(
  { status, notice, settledAt, isSettledManually }: Payment,
  statusDate: string | null,
  t: TFunction,
): TimelineStep {
  if (settledAt === null) {
    return {
      title: t('invoices.timeline.paid'),
      subtitle: t(
        notice === 'outcome_unknown'
          ? 'invoices.timeline.awaitingOutcome'
          : 'invoices.timeline.awaitingBank',
      ),
      icon: 'checkmark-done-outline',
      state: 'upcoming',
    };
  }
  if (status === 'executed') {
    const step = createDoneStep(t('invoices.timeline.paid'), settledAt);
    if (isSettledManually) {
      const date = formatDate(statusDate ?? toZurichDate(settledAt));
      return { ...step, subtitle: t('invoices.timeline.recorded', { date }) };
    }
    // `settledAt` is the time of the bank's report, which can follow days later.
    return statusDate === null || statusDate === toZurichDate(settledAt)
      ? step
      : { ...step, subtitle: formatDate(statusDate) };
  }
  return {
    title: t('invoices.timeline.rejected'),
    subtitle: formatDateTime(settledAt),
    icon: 'close',
    state: 'failed',
  };
}

export function buildTimelineSteps(
  payment: Payment,
  statusDate: string | null,
  viewer: Viewer,
  t: TFunction,
): TimelineStep[] {
  const steps = [
    createDoneStep(
      getConfirmationTitle(payment, viewer.userId, t),
      payment.createdAt,
    ),
  ];
  const sentTitle = t(`invoices.timeline.sent.${payment.sourceType}`);
  if (needsAttention(payment)) {
    // An accepted order from the transaction account can still wait in Couvert.
    const sentAt =
      payment.sentAt ?? (payment.bankAccount && payment.acceptedAt);
    if (sentAt) {
      steps.push(createDoneStep(sentTitle, sentAt));
    }
    steps.push(createAttentionStep(payment, t));
  } else if (payment.status === 'pending') {
    steps.push(...createPendingSteps(payment, viewer.canCancel, t));
  } else if (payment.sentAt !== null) {
    steps.push(createDoneStep(sentTitle, payment.sentAt));
  }
  return [...steps, createOutcomeStep(payment, statusDate, t)];
}
