import { useTranslation } from 'react-i18next';

import { useDocuments } from '../../api/documents';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { DocumentListPlaceholder } from '../../components/documents/DocumentListPlaceholder';
import { DocumentSelectionBar } from '../../components/documents/DocumentSelectionBar';
import { AppBar } from '../../components/ui/AppBar';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { UploadQueueList } from '../../components/uploads/UploadQueueList';
import { useSelection } from '../../hooks/useSelection';
import { useUnsentDocuments } from '../../sync/uploadHooks';
import { EmptyPostbox } from './EmptyPostbox';
import { PostboxList } from './PostboxList';

export function PostboxScreen() {
  const { t } = useTranslation();
  const query = useDocuments('postbox');
  const selection = useSelection();
  const hasUploads = !useUnsentDocuments().isEmpty;
  const { selectedIds } = selection;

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
        />
      )}
      <QueryState
        query={query}
        errorHeader={<UploadQueueList />}
        placeholder={<DocumentListPlaceholder />}
      >
        {documents =>
          documents.length > 0 || hasUploads || query.hasNextPage ? (
            <PostboxList
              query={query}
              documents={documents}
              selection={selection}
            />
          ) : (
            <EmptyPostbox onRefresh={query.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
