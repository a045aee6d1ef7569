import Pdf from 'react-native-pdf';

import { spacing } from '../../theme/tokens';
import type { PdfViewProps } from '../types';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;
const MAX_ZOOM_SCALE = 5;

export function PdfView({
  uri,
  layout,
  initialPageNumber = 1,
  style,
  onLoad,
  onPageChange,
  onPress,
  onLinkPress,
  onError,
}: PdfViewProps) {
  const isPaged = layout === 'paged';
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      page={initialPageNumber}
      horizontal={isPaged}
      enablePaging={isPaged}
      enableDoubleTapZoom={!isPaged}
      enableTextSelection={!isPaged}
      fitPolicy={isPaged ? FIT_PAGE : FIT_WIDTH}
      maxScale={isPaged ? 1 : MAX_ZOOM_SCALE}
      spacing={spacing.sm}
      showsHorizontalScrollIndicator={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onPageSingleTap={() => onPress?.()}
      onPressLink={url => onLinkPress?.(url)}
      onError={() => onError?.()}
      style={style}
    />
  );
}
