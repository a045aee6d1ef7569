import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocuments, type DocumentSummary } from '../../api/documents';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { joinDetails } from '../../components/documents/documentStatus';
import { DocumentThumbnail } from '../../components/documents/DocumentThumbnail';
import {
  PurgeDocumentSheet,
  useCanPurgeDocuments,
} from '../../components/documents/PurgeDocumentSheet';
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
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { countDaysUntil } from '../../utils/dates';

export function TrashScreen() {
  const { t } = useTranslation();
  const query = useDocuments('trash');
  const { restoreDocument } = useDocumentActions();
  const [documentToPurge, setDocumentToPurge] =
    useState<DocumentSummary | null>(null);
  useBottomToasts();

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
              <TrashRow
                document={item}
                onRestore={restoreDocument}
                onPurge={setDocumentToPurge}
              />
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
      {documentToPurge && (
        <PurgeDocumentSheet
          document={documentToPurge}
          onClose={() => setDocumentToPurge(null)}
        />
      )}
    </Screen>
  );
}

interface TrashRowProps {
  document: DocumentSummary;
  onRestore: (document: DocumentSummary) => void;
  onPurge: (document: DocumentSummary) => void;
}

const TrashRow = memo(TrashRowContent);

function TrashRowContent({ document, onRestore, onPurge }: TrashRowProps) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument();
  const canPurge = useCanPurgeDocuments();
  const isNarrow = useIsNarrowLayout();
  const timeLeft =
    document.purgeAt &&
    t('archive.trash.daysLeft', {
      count: Math.max(countDaysUntil(document.purgeAt), 0),
    });

  return (
    <ListGroup>
      <ListRow
        leading={
          !isNarrow && (
            <DocumentThumbnail
              documentId={document.id}
              renditionVersion={document.renditionVersion}
              hasThumbnail={document.hasThumbnail}
            />
          )
        }
        title={document.title}
        subtitle={joinDetails(timeLeft, document.senderName)}
        subtitleVariant="caption"
        numberOfLines={2}
        hasChevron={false}
        onPress={() => openDocument(document.id)}
        action={
          <View style={styles.actions}>
            {canPurge && (
              <IconButton
                icon="trash-outline"
                iconSize={20}
                size={40}
                color="danger"
                label={t('archive.trash.purge.actionNamed', {
                  title: document.title,
                })}
                onPress={() => onPurge(document)}
              />
            )}
            <IconButton
              icon="arrow-undo-outline"
              iconSize={20}
              size={40}
              variant="tinted"
              label={t('archive.trash.restoreNamed', { title: document.title })}
              onPress={() => onRestore(document)}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.xs },
  note: { marginBottom: spacing.md },
});
