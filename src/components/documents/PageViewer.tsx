import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { useServices } from '../../context/ServicesContext';
import { useOfflineFile } from '../../hooks/useOfflineFile';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PageControls } from './PageControls';
import { PageFrame } from './PageFrame';
import { PagePlaceholder } from './PagePlaceholder';
import { PageDownloadError, PagesUnavailable } from './PageViewerNotices';

interface PageViewerProps {
  document: DocumentDetail;
  initialPageNumber?: number;
  /** Makes this a horizontal preview with a full-screen button. Without it, the pages zoom. */
  onExpand?: (pageNumber: number) => void;
}

/** Fills its parent with the pages of `document`, or with the reason why there are none. */
export function PageViewer({
  document,
  initialPageNumber = 1,
  onExpand,
}: PageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView } = useServices();
  const pdfQuery = useOfflineFile(
    document.hasViewerPdf ? getDocumentFilePath(document.id, 'pdf') : null,
    'pdf',
    document.renditionVersion,
  );
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasRenderError, setHasRenderError] = useState(false);
  const expandViewer = onExpand && (() => onExpand(pageNumber));

  if (!document.hasViewerPdf || hasRenderError) {
    return <PagesUnavailable document={document} />;
  }
  if (pdfQuery.error) {
    return (
      <PageDownloadError error={pdfQuery.error} onRetry={pdfQuery.refetch} />
    );
  }
  if (!pdfQuery.data) {
    return <PagePlaceholder />;
  }

  const pages = (
    <>
      <PdfView
        uri={pdfQuery.data}
        layout={onExpand ? 'paged' : 'zoomable'}
        initialPageNumber={initialPageNumber}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onPress={expandViewer}
        onError={() => setHasRenderError(true)}
        style={onExpand ? styles.preview : styles.fullScreen}
      />
      <PageControls
        pageNumber={pageNumber}
        pageCount={pageCount}
        onExpand={expandViewer}
        style={!onExpand && { marginBottom: insets.bottom }}
      />
    </>
  );
  return onExpand ? (
    <PageFrame
      hasPreviousPage={pageNumber > 1}
      hasNextPage={pageCount !== null && pageNumber < pageCount}
    >
      {pages}
    </PageFrame>
  ) : (
    <View style={styles.fullScreen}>{pages}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.paper },
  fullScreen: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
