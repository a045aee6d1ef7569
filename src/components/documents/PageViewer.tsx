import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DocumentDetail } from '../../api/documents';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PageControls } from './PageControls';
import { useViewerPdf } from './pageFiles';
import { PagePlaceholder } from './PagePlaceholder';
import { PageDownloadError, PagesUnavailable } from './PageViewerNotices';

interface PageViewerProps {
  document: DocumentDetail;
  initialPageNumber?: number;
  onLinkPress(url: string): void;
}

/** Fills its parent with the zoomable pages of `document`, or with the reason why there are none. */
export function PageViewer({
  document,
  initialPageNumber = 1,
  onLinkPress,
}: PageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView } = useServices();
  const pdfQuery = useViewerPdf(document);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasRenderError, setHasRenderError] = useState(false);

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

  return (
    <View style={styles.pages}>
      <PdfView
        uri={pdfQuery.data}
        layout="zoomable"
        initialPageNumber={initialPageNumber}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onLinkPress={onLinkPress}
        onError={() => setHasRenderError(true)}
        style={styles.pages}
      />
      <PageControls
        pageNumber={pageNumber}
        pageCount={pageCount}
        style={{ marginBottom: insets.bottom }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
