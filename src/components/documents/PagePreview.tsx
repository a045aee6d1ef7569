import { useState } from 'react';

import type { DocumentDetail } from '../../api/documents';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PageControls } from './PageControls';
import { usePageImage, useViewerPdf } from './pageFiles';
import { PageFrame } from './PageFrame';
import { PageImages } from './PageImages';
import { PagePlaceholder } from './PagePlaceholder';
import { PageDownloadError, PagesUnavailable } from './PageViewerNotices';

interface PagePreviewProps {
  document: DocumentDetail;
  onExpand(pageNumber: number): void;
}

/**
 * Shows the pages of `document` as images, which need no native PDF renderer. It also caches the
 * PDF, which replaces the images once one of them cannot be loaded, such as offline.
 */
export function PagePreview({ document, onExpand }: PagePreviewProps) {
  const styles = useStyles();
  const { PdfView } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [failedPageNumber, setFailedPageNumber] = useState<number | null>(null);
  const [hasRenderError, setHasRenderError] = useState(false);
  const pdfQuery = useViewerPdf(document);
  const imageQuery = usePageImage(document, pageNumber);
  const pageCount = document.pageCount ?? 1;
  const expandViewer = () => onExpand(pageNumber);

  if (imageQuery.isError && failedPageNumber === null) {
    setFailedPageNumber(pageNumber);
  }

  if (!document.hasViewerPdf || hasRenderError) {
    return <PagesUnavailable document={document} />;
  }
  if (failedPageNumber !== null && !pdfQuery.data) {
    return pdfQuery.error ? (
      <PageDownloadError error={pdfQuery.error} onRetry={pdfQuery.refetch} />
    ) : (
      <PagePlaceholder />
    );
  }

  return (
    <PageFrame
      hasPreviousPage={pageNumber > 1}
      hasNextPage={pageNumber < pageCount}
    >
      {failedPageNumber !== null && pdfQuery.data ? (
        <PdfView
          uri={pdfQuery.data}
          layout="paged"
          initialPageNumber={failedPageNumber}
          onPageChange={setPageNumber}
          onPress={expandViewer}
          onError={() => setHasRenderError(true)}
          style={styles.pdf}
        />
      ) : (
        <PageImages
          document={document}
          pageNumber={pageNumber}
          pageCount={pageCount}
          onPageChange={setPageNumber}
          onPress={expandViewer}
        />
      )}
      <PageControls
        pageNumber={pageNumber}
        pageCount={pageCount}
        onExpand={expandViewer}
      />
    </PageFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.paper },
}));
