import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import type { Partner } from '../../api/partners';
import { usePartnerDocuments } from '../../api/search';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DOCUMENT_ROW_HEIGHT } from '../../components/documents/DocumentListItem';
import { joinDetails } from '../../components/documents/documentStatus';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { MatchTotals } from '../../components/invoices/MatchTotals';
import { useCanPayInvoices } from '../../components/invoices/useCanPayInvoices';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { PagedList } from '../../components/ui/PagedList';
import { RetryAlert } from '../../components/ui/RetryAlert';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { radii, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';
import { PartnerProfile } from './PartnerProfile';

interface PartnerDocumentsProps {
  partner: Partner;
}

/** Lists a partner's documents below the contact data, which stay visible while the list loads or fails. */
export function PartnerDocuments({ partner }: PartnerDocumentsProps) {
  const { t } = useTranslation();
  const query = usePartnerDocuments(partner.id);
  const openDocument = useOpenDocument();
  const navigation = useNavigation();
  const canPay = useCanPayInvoices();

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={hit => hit.document.id}
      renderItem={({ item: { document } }) => (
        <DocumentCard
          document={document}
          caption={joinDetails(
            describeStatus(t, document),
            formatDate(document.receivedAt),
          )}
          onOpen={openDocument}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <PartnerProfile partner={partner} />
          {canPay && (
            <Button
              variant="tinted"
              size="small"
              icon="add"
              label={t('newPayment.title')}
              onPress={() =>
                navigation.navigate('NewPaymentForm', { partnerId: partner.id })
              }
            />
          )}
          <MatchTotals
            criteria={{ query: '', filters: { partnerId: partner.id } }}
          />
          <SectionHeader
            title={t('partners.detail.linkedDocuments', {
              total: partner.documentCount,
            })}
          />
        </View>
      }
      ListEmptyComponent={<EmptyListState query={query} />}
    />
  );
}

interface EmptyListStateProps {
  query: ReturnType<typeof usePartnerDocuments>;
}

function EmptyListState({ query }: EmptyListStateProps) {
  const { t } = useTranslation();

  if (query.error) {
    return <RetryAlert error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return (
      <LoadingPlaceholder style={styles.placeholder}>
        <PlaceholderBlock height={DOCUMENT_ROW_HEIGHT} radius={radii.md} />
      </LoadingPlaceholder>
    );
  }
  return <InlineAlert message={t('partners.detail.noDocuments')} />;
}

function describeStatus(t: TFunction, document: DocumentSummary): string {
  return document.status === 'archived'
    ? t('postbox.archived')
    : t('partners.detail.inPostbox');
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  placeholder: { padding: 0 },
});
