import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useBankAccounts } from '../../../api/bankAccounts';
import { useInvalidateAfterEvent } from '../../../api/invalidation';
import type { PaymentReview } from '../../../api/invoiceSelection';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { ListGroupItem } from '../../../components/ui/ListGroupItem';
import { RefreshableList } from '../../../components/ui/RefreshableList';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StateMessage } from '../../../components/ui/StateMessage';
import { spacing } from '../../../theme/tokens';
import { EbankingOption } from '../ebanking/EbankingOption';
import { EbankingSheet } from '../ebanking/EbankingSheet';
import { createExportItem, type ExportItem } from '../ebanking/exportItems';
import { PaymentSourcePicker } from '../payment/PaymentSourcePicker';
import { resolveBatchDraft, sortByWarnings } from './batchDraft';
import { BatchReviewActions } from './BatchReviewActions';
import { BatchReviewAlerts } from './BatchReviewAlerts';
import { ExclusionSection } from './ExclusionSection';
import { PaymentReviewRow } from './PaymentReviewRow';
import { createBatch, type BatchSubmission } from './useBatchSubmission';

interface BatchReviewProps {
  review: PaymentReview;
  submission: BatchSubmission;
}

export function BatchReview({ review, submission }: BatchReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidate = useInvalidateAfterEvent();
  const account = useActiveAccount();
  const { data: bankAccounts } = useBankAccounts();
  const [chosenSourceId, setChosenSourceId] = useState<string>();
  const [chosenDatesByInvoiceId, setChosenDatesByInvoiceId] = useState<
    Record<string, string>
  >({});
  const [exportSnapshot, setExportSnapshot] = useState<{
    items: ExportItem[];
    excludedCount: number;
  } | null>(null);
  const draft = resolveBatchDraft({
    review,
    account,
    bankAccounts,
    chosenSourceId,
    chosenDatesByInvoiceId,
  });
  const { payments, exclusions } = draft;
  const hasPayments = payments.length > 0;
  const unavailableCount = review.unavailableInvoiceIds.length;

  function chooseDate(invoiceId: string, date: string) {
    setChosenDatesByInvoiceId(dates => ({ ...dates, [invoiceId]: date }));
  }

  function confirmDraft() {
    const batch = createBatch(draft);
    submission.submitItems(batch, batch.items);
  }

  function openEbankingSheet() {
    setExportSnapshot({
      items: review.payable.map(item =>
        createExportItem(item, chosenDatesByInvoiceId[item.invoice.id]),
      ),
      excludedCount: review.excluded.length,
    });
  }

  function closeEbankingSheet(hasExported: boolean) {
    setExportSnapshot(null);
    if (hasExported) {
      navigation.goBack();
    }
  }

  if (!hasPayments && exclusions.length === 0) {
    return <EmptyReviewMessage />;
  }
  const header = (
    <View style={styles.header}>
      <PaymentSourcePicker
        transactionAccountError={draft.transactionAccountError}
        selectedId={draft.sourceId}
        onSelect={setChosenSourceId}
        isCollapsible
      />
      <EbankingOption onPress={openEbankingSheet} />
      <BatchReviewAlerts draft={draft} />
      <SectionHeader title={t('paySeveral.review.payments')} />
    </View>
  );
  return (
    <>
      <RefreshableList
        data={sortByWarnings(payments)}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === payments.length - 1}
          >
            <PaymentReviewRow payment={item} onDateChange={chooseDate} />
          </ListGroupItem>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={hasPayments ? header : null}
        ListFooterComponent={
          <View style={[styles.footer, hasPayments && styles.belowRows]}>
            {exclusions.length > 0 && (
              <ExclusionSection exclusions={exclusions} />
            )}
            {unavailableCount > 0 && (
              <Footnote
                text={t('paySeveral.review.unavailable', {
                  count: unavailableCount,
                })}
              />
            )}
          </View>
        }
        onRefresh={() =>
          invalidate(
            'invoice_changed',
            'bank_account_changed',
            'balance_changed',
          )
        }
      />
      {hasPayments && (
        <BatchReviewActions
          draft={draft}
          isPending={submission.isPending}
          onConfirm={confirmDraft}
        />
      )}
      {exportSnapshot && (
        <EbankingSheet {...exportSnapshot} onClose={closeEbankingSheet} />
      )}
    </>
  );
}

function EmptyReviewMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <StateMessage
        title={t('paySeveral.review.emptyTitle')}
        body={t('paySeveral.review.emptyBody')}
      >
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </StateMessage>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md },
  belowRows: { paddingTop: spacing.md },
});
