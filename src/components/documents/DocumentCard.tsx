import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import { getSortDate } from '../../api/documentViews';
import type { TextSegment } from '../../api/search';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { formatDate } from '../../utils/dates';
import { DocumentInvoiceLine } from '../invoices/DocumentInvoiceLine';
import { InvoiceAmount } from '../invoices/InvoiceAmount';
import { AppText } from '../ui/AppText';
import { StatusPill } from '../ui/StatusPill';
import { getTaxYearLabel } from './documentStatus';
import { HighlightedText } from './HighlightedText';
import { parseTaxYear } from './taxTags';
import { ThumbnailCard } from './ThumbnailCard';

interface DocumentCardProps {
  document: DocumentSummary;
  /** Replaces the sender and date. */
  caption?: string;
  highlights?: {
    title: TextSegment[];
    sender: TextSegment[];
    snippet: TextSegment[];
  };
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen: (documentId: string) => void;
  onToggleSelection?: (documentId: string) => void;
}

/** A document in the archive, in search results or among a partner's documents. */
export const DocumentCard = memo(DocumentCardContent);

function DocumentCardContent({
  document,
  caption,
  highlights,
  isSelected,
  onOpen,
  onToggleSelection,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const { taxYear } = document;
  const isTaggedWithYear = document.tags.some(
    tag => parseTaxYear(tag.name) === taxYear,
  );
  const toggleSelection =
    onToggleSelection && (() => onToggleSelection(document.id));

  return (
    <ThumbnailCard
      document={document}
      isSelected={isSelected}
      onPress={
        isSelected === undefined ? () => onOpen(document.id) : toggleSelection
      }
      onLongPress={toggleSelection}
      accessibilityActions={
        toggleSelection && [
          { name: 'select', label: t('postbox.selection.start') },
        ]
      }
      onAccessibilityAction={toggleSelection}
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {highlights ? (
            <HighlightedText segments={highlights.title} />
          ) : (
            document.title
          )}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="tertiary">
            {caption}
          </AppText>
        ) : (
          <SenderAndDate document={document} highlights={highlights} />
        )}
        {highlights && highlights.snippet.length > 0 && (
          <AppText
            variant="label"
            color="secondary"
            numberOfLines={3}
            style={styles.snippet}
          >
            <HighlightedText segments={highlights.snippet} />
          </AppText>
        )}
        {document.invoice && <DocumentInvoiceLine invoice={document.invoice} />}
        {!document.invoice && document.receiptAmount && (
          <View style={styles.receiptAmount}>
            <InvoiceAmount invoice={document.receiptAmount} variant="body" />
          </View>
        )}
        {(document.tags.length > 0 || taxYear !== null) && (
          <View style={styles.tags}>
            {taxYear !== null && !isTaggedWithYear && (
              <StatusPill {...getTaxYearLabel(t, taxYear)} />
            )}
            {document.tags.map(tag => (
              <StatusPill key={tag.id} label={tag.name} />
            ))}
          </View>
        )}
      </View>
    </ThumbnailCard>
  );
}

function SenderAndDate({
  document,
  highlights,
}: Pick<DocumentCardProps, 'document' | 'highlights'>) {
  const isStacked = useHasLargeText();

  return (
    <View style={!isStacked && styles.captionRow}>
      <AppText
        variant="caption"
        color="tertiary"
        numberOfLines={1}
        style={styles.sender}
      >
        {highlights ? (
          <HighlightedText segments={highlights.sender} />
        ) : (
          document.senderName
        )}
      </AppText>
      <AppText variant="caption" color="tertiary" style={styles.date}>
        {document.senderName && !isStacked ? ' · ' : ''}
        {formatDate(getSortDate(document))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start' },
  texts: { flex: 1, alignSelf: 'center' },
  captionRow: { flexDirection: 'row' },
  sender: { flexShrink: 1 },
  date: { flexShrink: 0 },
  snippet: { marginTop: spacing.xs },
  receiptAmount: { alignItems: 'flex-end', marginTop: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
