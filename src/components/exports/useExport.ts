import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useShareDownload } from '../../hooks/useShareDownload';

export type ExportSummaryQuery = UseQueryResult<Schemas['Export']>;

/** Downloads the ZIP archive that `summaryQuery` describes into the share sheet. */
export function useExport(
  summaryQuery: ExportSummaryQuery,
  onFinished: () => void,
) {
  const { shareDownload, cancelDownload, receivedBytes } = useShareDownload();

  const download = useMutation({
    mutationFn: async () => {
      // The refetch also retries a summary request that has failed.
      const { data: summary } = await summaryQuery.refetch({
        throwOnError: true,
      });
      if (summary) {
        await shareDownload({
          apiPath: summary.downloadPath,
          fileName: summary.fileName,
          mimeType: 'application/zip',
        });
      }
    },
    onSuccess: onFinished,
  });

  return {
    summary: summaryQuery.data,
    receivedBytes,
    error: download.error ?? summaryQuery.error,
    isPending: download.isPending,
    startExport: () => download.mutate(),
    cancelExport: cancelDownload,
  };
}
