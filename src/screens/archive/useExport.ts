import { useMutation } from '@tanstack/react-query';

import { useExportSummary, type SearchCriteria } from '../../api/search';
import { useShareDownload } from '../../hooks/useShareDownload';

/** Downloads the hits of `criteria` as a ZIP archive into the share sheet. */
export function useExport(criteria: SearchCriteria, onFinished: () => void) {
  const summaryQuery = useExportSummary(criteria);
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
