import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirmedPayments } from '../../../api/paymentBatches';
import type { Payment } from '../../../api/payments';
import { TagSheet } from '../../../components/documents/TagSheet';
import { InvoiceAmount } from '../../../components/invoices/InvoiceAmount';
import { useOpenInvoice } from '../../../components/invoices/useOpenInvoice';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppBar } from '../../../components/ui/AppBar';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ListGroupItem } from '../../../components/ui/ListGroupItem';
import { ListRow } from '../../../components/ui/ListRow';
import { RefreshableList } from '../../../components/ui/RefreshableList';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useServices } from '../../../context/ServicesContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { createAttentionStep, needsAttention } from '../status/attentionStep';
import { getBatchOutcome } from './batchOutcome';
import { BatchResultSummary } from './BatchResultSummary';
import { formatCurrencyTotals } from './currencyTotals';
import { RemainingInvoicesRow } from './RemainingInvoicesRow';
import type { Batch, BatchSubmission } from './useBatchSubmission';

interface BatchResultProps {
  batch: Batch;
  submission: BatchSubmission;
}

/** The result of each confirmed payment. It follows the bank's later responses. */
export function BatchResult({ batch, submission }: BatchResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const tagSheet = useDisclosure();
  const { isPending } = submission;
  const { data, refetch } = useConfirmedPayments(
    batch.items.map(({ request }) => request.clientId),
  );
  const outcome = getBatchOutcome(
    batch.items,
    submission.results,
    data?.payments ?? [],
    t,
  );
  const { payments, unconfirmedItems } = outcome;
  const documents = data?.documentsToArchive ?? [];
  const canRetry = unconfirmedItems.length > 0;
  const isSending = isPending && canRetry;
  const areAllScheduled = payments.length === batch.items.length;
  const isComplete = areAllScheduled && batch.excludedIds.length === 0;
  // A failure of a later request could not be shown.
  usePreventRemove(isSending, () => {});

  useEffect(() => {
    if (areAllScheduled) {
      haptics.playFeedback('success');
    }
  }, [areAllScheduled, haptics]);

  return (
    <>
      <AppBar
        title={t('paySeveral.result.title')}
        backIcon={isSending ? 'none' : 'close'}
      />
      <RefreshableList
        data={payments}
        keyExtractor={payment => payment.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === payments.length - 1}
          >
            <ScheduledPaymentRow payment={item} />
          </ListGroupItem>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <View style={styles.header}>
            <BatchResultSummary
              batch={batch}
              outcome={outcome}
              submission={submission}
              isSending={isSending}
            />
            {payments.length > 0 && (
              <SectionHeader
                title={t('invoices.segments.scheduled')}
                trailingText={formatCurrencyTotals(payments).join(' + ')}
              />
            )}
          </View>
        }
        ListFooterComponent={
          isSending ? null : (
            <RemainingInvoicesRow invoiceIds={batch.excludedIds} />
          )
        }
        onRefresh={refetch}
      />
      {!isSending && (
        <ActionBar>
          {canRetry && (
            <Button
              icon="lock-closed"
              label={t('common.tryAgain')}
              isConfirmation
              onPress={() => submission.submitItems(batch, unconfirmedItems)}
            />
          )}
          {documents.length > 0 && (
            <Button
              variant="tinted"
              icon="archive-outline"
              label={t('paySeveral.result.archive', {
                count: documents.length,
              })}
              onPress={tagSheet.open}
            />
          )}
          <Button
            variant={canRetry ? 'text' : 'filled'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </ActionBar>
      )}
      {tagSheet.isOpen && (
        <TagSheet
          onClose={tagSheet.close}
          mode="archive"
          documents={documents}
          onSubmitted={isComplete ? navigation.goBack : refetch}
        />
      )}
    </>
  );
}

interface ScheduledPaymentRowProps {
  payment: Payment;
}

function ScheduledPaymentRow({ payment }: ScheduledPaymentRowProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const isExecuted = payment.status === 'executed';

  function getSubtitle() {
    if (isExecuted) {
      return t('invoices.status.paid');
    }
    if (needsAttention(payment)) {
      return createAttentionStep(payment, t).title;
    }
    const date = formatDate(payment.executionDate);
    return t('paySeveral.result.scheduledFor', { date });
  }

  return (
    <ListRow
      leading={
        <Icon
          name={isExecuted ? 'checkmark-circle-outline' : 'time-outline'}
          color={isExecuted ? 'success' : 'info'}
        />
      }
      title={payment.creditorName}
      subtitle={getSubtitle()}
      trailing={<InvoiceAmount invoice={payment} variant="body" />}
      hasChevron={false}
      onPress={() => openInvoice(payment.invoiceId)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
