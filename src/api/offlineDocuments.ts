import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { getDirectory } from '../services/filePaths';
import { getOfflinePath, listOfflinePdfPaths } from '../services/offlineFiles';
import type { FilePath, FileStore } from '../services/types';
import { isAccessError } from './ApiError';
import { getDocumentFilePath, type DocumentDetail } from './documents';
import { createAccountKey, isAccountKey } from './queryKeys';
import { useIsOnline } from './useIsOnline';

const NO_DOCUMENTS: DocumentDetail[] = [];

/** Returns where the page viewer caches the PDF of `documentId`. */
export function getOfflinePdfPath(
  accountId: string,
  documentId: string,
): FilePath {
  return getOfflinePath(
    accountId,
    getDocumentFilePath(documentId, 'pdf'),
    'pdf',
  );
}

/** Deletes the cached PDF and thumbnail of `documentId`. */
export async function deleteOfflineCopies(
  files: FileStore,
  accountId: string,
  documentId: string,
) {
  const thumbnailApiPath = getDocumentFilePath(documentId, 'thumbnail');
  await files.deletePath(getOfflinePdfPath(accountId, documentId));
  await files.deletePath(getOfflinePath(accountId, thumbnailApiPath, 'webp'));
}

/** Returns the PDF path for the key of a document detail, and null for any other `queryKey`. */
export function findOfflinePdfPath(queryKey: QueryKey): FilePath | null {
  if (!isAccountKey(queryKey)) {
    return null;
  }
  const [, accountId, resource, kind, documentId] = queryKey;
  return resource === 'documents' && kind === 'detail'
    ? getOfflinePdfPath(accountId, String(documentId))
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
          findOfflinePdfPath(queryKey),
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
