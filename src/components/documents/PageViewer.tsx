import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { useServices } from '../../context/ServicesContext';
import { useOfflineFile } from '../../hooks/useOfflineFile';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { PagePlaceholder } from './PagePlaceholder';
import { PageDownloadError, PagesUnavailable } from './PageViewerNotices';

type PageViewerProps = {
  document: DocumentDetail;
  initialPageNumber?: number;
  /** Makes this a horizontal preview with a full-screen button. Without it, the pages zoom. */
  onExpand?: (pageNumber: number) => void;
};

/** Fills its parent with the pages of `document`, or with the reason why there are none. */
export function PageViewer({
  document,
  initialPageNumber = 1,
  onExpand,
}: PageViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices();
  const pdfQuery = useOfflineFile(
    document.hasViewerPdf ? getDocumentFilePath(document.id, 'pdf') : null,
    'pdf',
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
  return (
    <View style={styles.viewer}>
      <PdfView
        uri={pdfQuery.data}
        layout={onExpand ? 'paged' : 'zoomable'}
        initialPageNumber={initialPageNumber}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onPress={expandViewer}
        onError={() => setHasRenderError(true)}
        style={styles.viewer}
      />
      <View pointerEvents="box-none" style={styles.controls}>
        {pageCount !== null && (
          <View pointerEvents="none" style={styles.counter}>
            <AppText
              accessibilityHint={t('postbox.viewer.pagePosition', {
                pageNumber,
                pageCount,
              })}
              variant="caption"
              weight="semibold"
              color="onFill"
            >
              {pageNumber} / {pageCount}
            </AppText>
          </View>
        )}
        {expandViewer && (
          <IconButton
            icon="expand-outline"
            iconSize={20}
            variant="overlay"
            label={t('postbox.viewer.fullScreen')}
            onPress={expandViewer}
            style={styles.expandButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  counter: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.row,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  expandButton: { marginLeft: 'auto' },
}));
