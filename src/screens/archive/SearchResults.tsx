import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMatchTotals } from '../../api/invoiceTotals';
import {
  TYPING_DEBOUNCE_MS,
  useSearch,
  type SearchCriteria,
} from '../../api/search';
import { useIsOnline } from '../../api/useIsOnline';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { DocumentSelectionBar } from '../../components/documents/DocumentSelectionBar';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { MatchTotals } from '../../components/invoices/MatchTotals';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { QueryState } from '../../components/ui/QueryState';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { Selection } from '../../hooks/useSelection';
import { spacing } from '../../theme/tokens';
import { ExportSheet } from './ExportSheet';

const MIN_READING_TIME_MS = 1000;

interface SearchResultsProps {
  criteria: SearchCriteria;
  selection: Selection;
  /** Called when the user reads, opens or exports a result. */
  onResultUsed: () => void;
  onReset: () => void;
}

export function SearchResults({
  criteria,
  selection,
  onResultUsed,
  onReset,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const isOnline = useIsOnline();
  const openDocument = useOpenDocument();
  const exportSheet = useDisclosure();
  const debouncedCriteria = {
    ...criteria,
    query: useDebouncedValue(criteria.query.trim(), TYPING_DEBOUNCE_MS),
  };
  const search = useSearch(debouncedCriteria);
  const { selectedIds } = selection;
  const hasHits = !search.isPlaceholderData && Boolean(search.data?.length);

  useEffect(() => {
    if (!hasHits) {
      return;
    }
    const timer = setTimeout(onResultUsed, MIN_READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [hasHits, onResultUsed, criteria]);

  const openResult = useCallback(
    (documentId: string) => {
      onResultUsed();
      openDocument(documentId);
    },
    [onResultUsed, openDocument],
  );

  function startExport() {
    onResultUsed();
    exportSheet.open();
  }

  const listActions = {
    secondaryAction: {
      label: t('archive.export.action'),
      onPress: startExport,
    },
    action: canChange
      ? {
          label: t('postbox.selection.start'),
          onPress: selection.startSelection,
        }
      : undefined,
  };

  return (
    <>
      {selectedIds && (
        <DocumentSelectionBar
          documents={(search.data ?? [])
            .map(hit => hit.document)
            .filter(({ id }) => selectedIds.includes(id))}
          onClose={selection.endSelection}
        />
      )}
      {isOnline ? (
        <QueryState query={search} placeholder={<DocumentListPlaceholder />}>
          {hits =>
            hits.length === 0 ? (
              <NoResults reason="noMatches" onReset={onReset}>
                <MatchTotals criteria={debouncedCriteria} />
                <DocumentlessExportButton
                  criteria={debouncedCriteria}
                  onPress={startExport}
                />
              </NoResults>
            ) : (
              <PagedList
                // A new search starts at the top.
                key={JSON.stringify(debouncedCriteria)}
                query={search}
                data={hits}
                keyExtractor={hit => hit.document.id}
                renderItem={({ item: hit }) => (
                  <DocumentCard
                    document={hit.document}
                    highlights={hit}
                    isSelected={selectedIds?.includes(hit.document.id)}
                    onOpen={openResult}
                    onToggleSelection={
                      canChange ? selection.toggleSelection : undefined
                    }
                  />
                )}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={
                  <>
                    <SectionHeader
                      title={
                        search.hasNextPage
                          ? t('archive.search.minimumResultCount', {
                              minimum: hits.length,
                            })
                          : t('archive.search.resultCount', {
                              count: hits.length,
                            })
                      }
                      {...(!selectedIds && listActions)}
                      style={styles.header}
                    />
                    <MatchTotals criteria={debouncedCriteria} />
                  </>
                }
              />
            )
          }
        </QueryState>
      ) : (
        <NoResults reason="offline" onReset={onReset} />
      )}
      {exportSheet.isOpen && (
        <ExportSheet onClose={exportSheet.close} criteria={debouncedCriteria} />
      )}
    </>
  );
}

interface DocumentlessExportButtonProps {
  criteria: SearchCriteria;
  onPress: () => void;
}

/** Invoices without a document have rows and confirmations in an export. */
function DocumentlessExportButton({
  criteria,
  onPress,
}: DocumentlessExportButtonProps) {
  const { t } = useTranslation();
  const { data: totals } = useMatchTotals(criteria);

  if (!totals?.documentlessCount) {
    return null;
  }
  return (
    <Button
      variant="outlined"
      icon="share-outline"
      label={t('archive.export.action')}
      onPress={onPress}
    />
  );
}

interface NoResultsProps {
  reason: 'offline' | 'noMatches';
  onReset: () => void;
  children?: ReactNode;
}

function NoResults({ reason, onReset, children }: NoResultsProps) {
  const { t } = useTranslation();
  const isOffline = reason === 'offline';

  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {children}
      <StateMessage
        badge={
          isOffline
            ? { icon: 'cloud-offline-outline', tone: 'danger' }
            : { icon: 'search-outline', tone: 'accent' }
        }
        title={
          isOffline ? t('common.offline') : t('archive.search.noMatches.title')
        }
        body={t(`archive.search.${reason}.body`)}
      >
        <Button
          variant="tinted"
          label={t(`archive.search.${reason}.action`)}
          onPress={onReset}
        />
      </StateMessage>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
