import type { DocumentSummary } from '../../../api/documents';
import { DocumentThumbnail } from '../../../components/documents/DocumentThumbnail';
import { ListRow, type ListRowProps } from '../../../components/ui/ListRow';
import { joinLabels } from '../../../components/ui/RowText';

export const TAX_THUMBNAIL_SIZE = { width: 34, height: 46 };

interface TaxDocumentRowProps extends Partial<ListRowProps> {
  document: DocumentSummary;
}

export function TaxDocumentRow({
  document,
  subtitle = document.senderName ?? undefined,
  ...rowProps
}: TaxDocumentRowProps) {
  return (
    <ListRow
      title={document.title}
      subtitle={subtitle}
      aria-label={joinLabels(document.title, subtitle)}
      numberOfLines={2}
      leading={
        <DocumentThumbnail
          documentId={document.id}
          renditionVersion={document.renditionVersion}
          hasThumbnail={document.hasThumbnail}
          width={TAX_THUMBNAIL_SIZE.width}
        />
      }
      {...rowProps}
    />
  );
}
