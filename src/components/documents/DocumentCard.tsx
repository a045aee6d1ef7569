import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import type { TextSegment } from '../../api/search';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { formatDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { DocumentThumbnail } from './DocumentThumbnail';
import { HighlightedText } from './HighlightedText';

interface DocumentCardProps {
  document: DocumentSummary;
  /** Replaces the sender and date. */
  caption?: string;
  highlights?: {
    title: TextSegment[];
    sender: TextSegment[];
    snippet: TextSegment[];
  };
  onOpen: (documentId: string) => void;
}

/** A document in the archive, in search results or among a partner's documents. */
export const DocumentCard = memo(DocumentCardContent);

function DocumentCardContent({
  document,
  caption,
  highlights,
  onOpen,
}: DocumentCardProps) {
  return (
    <Card
      variant="listItem"
      onPress={() => onOpen(document.id)}
      style={styles.card}
    >
      <DocumentThumbnail
        documentId={document.id}
        renditionVersion={document.renditionVersion}
        hasThumbnail={document.hasThumbnail}
      />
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
        {document.tags.length > 0 && (
          <View style={styles.tags}>
            {document.tags.map(tag => (
              <StatusPill key={tag.id} label={tag.name} />
            ))}
          </View>
        )}
      </View>
    </Card>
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
        {formatDate(document.receivedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.row },
  texts: { flex: 1, alignSelf: 'center' },
  captionRow: { flexDirection: 'row' },
  sender: { flexShrink: 1 },
  date: { flexShrink: 0 },
  snippet: { marginTop: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
