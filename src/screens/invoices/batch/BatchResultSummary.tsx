import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeSource } from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import type { BatchOutcome } from './batchOutcome';
import { InvoiceIssueRow } from './InvoiceIssueRow';
import type { Batch, BatchSubmission } from './useBatchSubmission';

const ICON_SIZE = 48;

interface BatchResultSummaryProps {
  batch: Batch;
  outcome: BatchOutcome;
  submission: BatchSubmission;
  isSending: boolean;
}

/** The number of scheduled payments, and the invoices that have none. */
export function BatchResultSummary({
  batch,
  outcome: { payments, failures, unconfirmedItems },
  submission: { error, hasLostResponse },
  isSending,
}: BatchResultSummaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const count = batch.items.length;
  const isOutcomeUnknown = hasLostResponse && unconfirmedItems.length > 0;
  const approvalCount = payments.filter(
    ({ notice }) => notice === 'awaiting_approval',
  ).length;
  const heading = getHeading();

  function getHeading() {
    if (isSending) {
      return t('paySeveral.result.sending');
    }
    if (payments.length === count) {
      return t('paySeveral.result.allScheduled', { count });
    }
    const counts = { count, scheduledCount: payments.length };
    return isOutcomeUnknown
      ? t('paySeveral.result.someConfirmed', counts)
      : t('paySeveral.result.someScheduled', counts);
  }

  useAnnouncement(heading);

  return (
    <>
      <View style={styles.summary}>
        {isSending ? (
          <ActivityIndicator
            aria-hidden
            color={colors.foregroundTertiary}
            style={styles.spinner}
          />
        ) : (
          <IconTile
            icon={payments.length > 0 ? 'checkmark' : 'alert'}
            tone={payments.length > 0 ? 'info' : 'warning'}
            shape="circle"
            size={ICON_SIZE}
          />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText variant="label" color="tertiary">
            {t('paySeveral.result.source', {
              source: describeSource(batch.bankAccount, t),
            })}
          </AppText>
        </View>
      </View>
      {isSending && <InlineAlert message={t('paySeveral.result.keepOpen')} />}
      {approvalCount > 0 && batch.bankAccount && (
        <InlineAlert
          tone="warning"
          icon="hourglass-outline"
          title={t('invoices.timeline.approval.title')}
          message={t('invoices.timeline.approval.count', {
            count: approvalCount,
            bankName: batch.bankAccount.bankName,
          })}
        />
      )}
      {failures.length > 0 && (
        <InlineAlert
          tone="danger"
          title={t('paySeveral.result.failed', { count: failures.length })}
          message={t('paySeveral.result.failedBody', {
            count: failures.length,
          })}
        >
          {failures.map(({ invoice, message }) => (
            <InvoiceIssueRow
              key={invoice.id}
              invoice={invoice}
              issue={message}
              tone="danger"
            />
          ))}
        </InlineAlert>
      )}
      {unconfirmedItems.length > 0 && !isSending && (
        <InlineAlert
          tone="warning"
          title={t(
            isOutcomeUnknown
              ? 'paySeveral.result.unconfirmed'
              : 'paySeveral.result.unsent',
            {
              count: unconfirmedItems.length,
            },
          )}
          message={
            isOutcomeUnknown
              ? t('paySeveral.result.unconfirmedBody')
              : getErrorMessage(error)
          }
        >
          {unconfirmedItems.map(({ invoice }) => (
            <InvoiceIssueRow
              key={invoice.id}
              invoice={invoice}
              tone="warning"
            />
          ))}
        </InlineAlert>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  texts: { flex: 1 },
});
