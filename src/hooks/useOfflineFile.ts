import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../api/ApiContext';
import { downloadApiFile } from '../api/downloads';
import { createAccountKey } from '../api/queryKeys';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import {
  cacheOfflineFile,
  getOfflinePath,
  type OfflineFileExtension,
} from '../services/offlineFiles';

/** Short, because the file behind an unused URI can be evicted. */
const UNUSED_URI_LIFETIME_MS = 5_000;

/**
 * Queries the local URI of the file at `apiPath`, which is downloaded once for each
 * `version` and then stays readable offline. A null `apiPath` disables the query.
 */
export function useOfflineFile(
  apiPath: string | null,
  extension: OfflineFileExtension,
  version = 0,
) {
  const api = useApi();
  const services = useServices();
  const accountId = useActiveAccountId();

  async function loadFile(urlPath: string, signal: AbortSignal) {
    const destination = getOfflinePath(accountId, urlPath, extension, version);
    await cacheOfflineFile(services, destination, () =>
      downloadApiFile(api, services.files, {
        accountId,
        apiPath: urlPath,
        destination,
        signal,
      }),
    );
    return services.files.getUri(destination);
  }

  return useQuery({
    queryKey: createAccountKey(accountId, 'files', apiPath, version),
    queryFn:
      apiPath === null ? skipToken : ({ signal }) => loadFile(apiPath, signal),
    staleTime: Infinity,
    gcTime: UNUSED_URI_LIFETIME_MS,
    meta: { persist: false },
  });
}
