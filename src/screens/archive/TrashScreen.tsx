import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDocuments, type DocumentSummary } from '../../api/documents';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { joinDetails } from '../../components/documents/documentStatus';
import { DocumentThumbnail } from '../../components/documents/DocumentThumbnail';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { AppBar } from '../../components/ui/AppBar';
import { IconButton } from '../../components/ui/IconButton';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { spacing } from '../../theme/tokens';
import { countDaysUntil } from '../../utils/dates';

export function TrashScreen() {
  const { t } = useTranslation();
  const query = useDocuments('trash');
  const { restoreDocument } = useDocumentActions();

  return (
    <Screen>
      <AppBar title={t('archive.trash.title')} />
      <QueryState query={query} placeholder={<DocumentListPlaceholder />}>
        {documents => (
          <PagedList
            query={query}
            data={documents}
            keyExtractor={document => document.id}
            renderItem={({ item }) => (
              <TrashRow document={item} onRestore={restoreDocument} />
            )}
            ListHeaderComponent={
              documents.length > 0 ? (
                <InlineAlert
                  message={t('archive.trash.retention')}
                  style={styles.note}
                />
              ) : null
            }
            ListEmptyComponent={
              <StateMessage
                badge={{ icon: 'trash-outline', tone: 'neutral' }}
                title={t('archive.trash.empty')}
                body={t('archive.trash.retention')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface TrashRowProps {
  document: DocumentSummary;
  onRestore: (document: DocumentSummary) => void;
}

const TrashRow = memo(TrashRowContent);

function TrashRowContent({ document, onRestore }: TrashRowProps) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument();
  const timeLeft =
    document.purgeAt &&
    t('archive.trash.daysLeft', {
      count: Math.max(countDaysUntil(document.purgeAt), 0),
    });

  return (
    <ListGroup>
      <ListRow
        leading={
          <DocumentThumbnail
            documentId={document.id}
            hasThumbnail={document.hasThumbnail}
          />
        }
        title={document.title}
        subtitle={joinDetails(timeLeft, document.senderName)}
        subtitleVariant="caption"
        numberOfLines={2}
        hasChevron={false}
        onPress={() => openDocument(document.id)}
        action={
          <IconButton
            icon="arrow-undo-outline"
            iconSize={20}
            size={40}
            variant="tinted"
            label={t('archive.trash.restoreNamed', { title: document.title })}
            onPress={() => onRestore(document)}
            style={styles.restoreButton}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  restoreButton: { alignSelf: 'flex-end' },
  note: { marginBottom: spacing.md },
});
