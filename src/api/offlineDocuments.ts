import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { getDirectory } from '../services/filePaths';
import {
  getOfflinePath,
  getOfflinePathPrefix,
  listOfflinePdfPaths,
} from '../services/offlineFiles';
import type { FilePath, FileStore } from '../services/types';
import { isAccessError } from './ApiError';
import { getDocumentFilePath, type DocumentDetail } from './documents';
import { createAccountKey, isAccountKey } from './queryKeys';
import { useIsOnline } from './useIsOnline';

const NO_DOCUMENTS: DocumentDetail[] = [];

/** Returns where the page viewer caches the PDF of `document`. */
export function getOfflinePdfPath(
  accountId: string,
  { id, renditionVersion }: Pick<DocumentDetail, 'id' | 'renditionVersion'>,
): FilePath {
  const apiPath = getDocumentFilePath(id, 'pdf');
  return getOfflinePath(accountId, apiPath, 'pdf', renditionVersion);
}

/** Deletes every cached version of the PDF and the images of `documentId`. */
export async function deleteOfflineCopies(
  files: FileStore,
  accountId: string,
  documentId: string,
) {
  const prefix = getOfflinePathPrefix(accountId, `/documents/${documentId}/`);
  const paths = await files.listFiles(getDirectory('offline', accountId));
  await Promise.all(
    paths
      .filter(path => path.startsWith(prefix))
      .map(path => files.deletePath(path)),
  );
}

/** Returns the PDF path for the query of a document detail, and null for any other query. */
export function findOfflinePdfPath(
  queryKey: QueryKey,
  data: unknown,
): FilePath | null {
  if (!isAccountKey(queryKey) || !data) {
    return null;
  }
  const [, accountId, resource, kind] = queryKey;
  return resource === 'documents' && kind === 'detail'
    ? getOfflinePdfPath(accountId, data as DocumentDetail)
    : null;
}

/** While offline, returns the documents whose detail and PDF are cached, last opened first. */
export function useOfflineDocuments(): DocumentDetail[] {
  const { files, keyValueStore } = useServices();
  const accountId = useActiveAccountId();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  async function listOfflineDocuments(): Promise<DocumentDetail[]> {
    // The operating system can purge a file that the index still lists.
    const storedPaths = await files.listFiles(
      getDirectory('offline', accountId),
    );
    const documentsByPath = new Map(
      queryClient
        .getQueriesData<DocumentDetail>({
          queryKey: createAccountKey(accountId, 'documents', 'detail'),
          predicate: query => !isAccessError(query.state.error),
        })
        .map(([queryKey, document]) => [
          findOfflinePdfPath(queryKey, document),
          document,
        ]),
    );
    return listOfflinePdfPaths(keyValueStore)
      .filter(path => storedPaths.includes(path))
      .flatMap(path => documentsByPath.get(path) ?? [])
      .filter(document => document.deletedAt === null);
  }

  const { data = NO_DOCUMENTS } = useQuery({
    queryKey: createAccountKey(accountId, 'files', 'offlineDocuments'),
    queryFn: listOfflineDocuments,
    enabled: !isOnline,
    staleTime: 0,
    meta: { persist: false },
  });
  return isOnline ? NO_DOCUMENTS : data;
}
