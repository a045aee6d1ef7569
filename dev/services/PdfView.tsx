import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type UIEvent,
} from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../src/services/types';
import { loadPdf, renderPdfPage } from './pdfRendering';
import './pdfView.css';

const PAGE_WIDTH_PIXELS = 1200;
const PRERENDERED_PAGE_COUNT = 2;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

function PdfPage({ pdf, pageNumber }: PdfPageProps) {
  const [imageUrl, setImageUrl] = useState<string>();
  useEffect(() => {
    renderPdfPage(pdf, pageNumber, PAGE_WIDTH_PIXELS).then(canvas =>
      setImageUrl(canvas.toDataURL()),
    );
  }, [pdf, pageNumber]);
  return imageUrl && <img src={imageUrl} alt={`PDF page ${pageNumber}`} />;
}

/** Stands in for react-native-pdf. A double click replaces the pinch gesture. */
export function PdfView({
  uri,
  layout,
  initialPageNumber = 1,
  style,
  onLoad,
  onPageChange,
  onPress,
  onError,
}: PdfViewProps) {
  const pagesRef = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [currentPageNumber, setCurrentPageNumber] = useState(initialPageNumber);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageNumbers = Array.from(
    { length: pdf?.numPages ?? 0 },
    (_, index) => index + 1,
  );

  const handleLoad = useEffectEvent((loadedPdf: PDFDocumentProxy) => {
    setPdf(loadedPdf);
    onLoad?.(loadedPdf.numPages);
  });
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    loadPdf(uri).then(handleLoad, handleError);
  }, [uri]);

  useEffect(() => {
    if (initialPageNumber > 1) {
      pagesRef.current?.children[initialPageNumber - 1]?.scrollIntoView();
    }
  }, [pdf, initialPageNumber]);

  function handleScroll({ currentTarget: pages }: UIEvent<HTMLDivElement>) {
    const scrolledFraction =
      layout === 'paged'
        ? pages.scrollLeft / (pages.scrollWidth - pages.clientWidth)
        : pages.scrollTop / (pages.scrollHeight - pages.clientHeight);
    const pageNumber =
      1 + Math.round((scrolledFraction || 0) * (pageNumbers.length - 1));
    if (pageNumber !== currentPageNumber) {
      setCurrentPageNumber(pageNumber);
      onPageChange?.(pageNumber);
    }
  }

  return (
    <View style={style}>
      <div
        ref={pagesRef}
        className={`pdf-pages ${layout}`}
        data-zoomed={isZoomed}
        tabIndex={0}
        onScroll={handleScroll}
        onClick={onPress}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
      >
        {pageNumbers.map(pageNumber => (
          <div key={pageNumber}>
            {pdf &&
              Math.abs(pageNumber - currentPageNumber) <=
                PRERENDERED_PAGE_COUNT && (
                <PdfPage pdf={pdf} pageNumber={pageNumber} />
              )}
          </div>
        ))}
      </div>
    </View>
  );
}
