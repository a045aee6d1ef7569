import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDocuments, type DocumentSummary } from '../../api/documents';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import {
  PurgeDocumentsSheet,
  useCanPurgeDocuments,
} from '../../components/documents/PurgeDocumentsSheet';
import {
  SelectionAppBar,
  type SelectionAction,
} from '../../components/documents/SelectionAppBar';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBottomToasts } from '../../hooks/useBottomToasts';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useSelection } from '../../hooks/useSelection';
import { spacing } from '../../theme/tokens';
import { TrashRow } from './TrashRow';

export function TrashScreen() {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const query = useDocuments('trash');
  const { restoreDocuments } = useDocumentActions();
  const canPurge = useCanPurgeDocuments();
  const { selectedIds, startSelection, endSelection, toggleSelection } =
    useSelection();
  const [documentsToPurge, setDocumentsToPurge] = useState<
    DocumentSummary[] | null
  >(null);
  useBottomToasts();

  const selectedDocuments =
    query.data?.filter(({ id }) => selectedIds?.includes(id)) ?? [];
  const purgeAction: SelectionAction = {
    icon: 'trash-outline',
    label: t('archive.trash.purge.action'),
    onPress: () => setDocumentsToPurge(selectedDocuments),
  };
  const restoreAction: SelectionAction = {
    icon: 'arrow-undo-outline',
    label: t('archive.trash.restore'),
    onPress: () => {
      restoreDocuments(selectedDocuments);
      endSelection();
    },
  };

  return (
    <Screen>
      {selectedIds ? (
        <SelectionAppBar
          count={selectedDocuments.length}
          actions={canPurge ? [purgeAction, restoreAction] : [restoreAction]}
          onClose={endSelection}
        />
      ) : (
        <AppBar
          title={t('archive.trash.title')}
          actions={
            canChange &&
            Boolean(query.data?.length) && (
              <Button
                variant="text"
                size="small"
                label={t('postbox.selection.start')}
                onPress={startSelection}
              />
            )
          }
        />
      )}
      <QueryState query={query} placeholder={<DocumentListPlaceholder />}>
        {documents => (
          <PagedList
            query={query}
            data={documents}
            keyExtractor={document => document.id}
            renderItem={({ item }) => (
              <TrashRow
                document={item}
                isSelected={selectedIds?.includes(item.id)}
                onToggleSelection={toggleSelection}
                onRestore={restoreDocuments}
                onPurge={setDocumentsToPurge}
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
      {documentsToPurge && (
        <PurgeDocumentsSheet
          documents={documentsToPurge}
          onSuccess={endSelection}
          onClose={() => setDocumentsToPurge(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.md },
});
