import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocuments, usePostboxCounts } from '../../api/documents';
import { POSTBOX_FILTERS, type PostboxFilter } from '../../api/documentViews';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { DocumentSelectionBar } from '../../components/documents/DocumentSelectionBar';
import { AppBar } from '../../components/ui/AppBar';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { UploadQueueList } from '../../components/uploads/UploadQueueList';
import { useSelection } from '../../hooks/useSelection';
import { useUnsentDocuments } from '../../sync/uploadHooks';
import { EmptyFilter } from './EmptyFilter';
import { EmptyPostbox } from './EmptyPostbox';
import { PostboxFilters } from './PostboxFilters';
import { PostboxList } from './PostboxList';

export function PostboxScreen() {
  const { t } = useTranslation();
  const counts = usePostboxCounts();
  const filters = POSTBOX_FILTERS.filter(
    name => name !== 'assigned' || counts.assignedCount !== null,
  );
  const [chosenFilter, setChosenFilter] = useState<PostboxFilter>('postbox');
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'postbox';
  // These two lists stay up to date behind any filter, since the filters read them while offline.
  useDocuments('postbox');
  useDocuments('reminders');
  const query = useDocuments(filter);
  const selection = useSelection();
  const hasUploads = !useUnsentDocuments().isEmpty;
  const { selectedIds } = selection;

  // A document that the user has just added is in no other filter.
  useEffect(() => {
    if (hasUploads) {
      setChosenFilter('postbox');
    }
  }, [hasUploads]);

  function renderEmptyState() {
    return filter === 'postbox' ? (
      <EmptyPostbox onRefresh={query.refetch} />
    ) : (
      <EmptyFilter
        filter={filter}
        onRefresh={query.refetch}
        onShowAll={() => setChosenFilter('postbox')}
      />
    );
  }

  return (
    <Screen>
      {selectedIds ? (
        <DocumentSelectionBar
          documents={
            query.data?.filter(document => selectedIds.includes(document.id)) ??
            []
          }
          onClose={selection.endSelection}
        />
      ) : (
        <AppBar
          variant="tab"
          title={t('common.tabs.postbox')}
          actions={<AccountSwitcher />}
        >
          <PostboxFilters
            filters={filters}
            selectedFilter={filter}
            counts={counts}
            onSelect={setChosenFilter}
          />
        </AppBar>
      )}
      <QueryState
        query={query}
        errorHeader={<UploadQueueList />}
        placeholder={<DocumentListPlaceholder />}
      >
        {documents =>
          documents.length > 0 ||
          (hasUploads && filter === 'postbox') ||
          query.hasNextPage ? (
            <PostboxList
              key={filter}
              filter={filter}
              query={query}
              documents={documents}
              selection={selection}
            />
          ) : (
            renderEmptyState()
          )
        }
      </QueryState>
    </Screen>
  );
}
