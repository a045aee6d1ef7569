import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { DocumentThumbnail } from '../../../components/documents/DocumentThumbnail';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenOriginal } from './useOpenOriginal';

interface OriginalThumbnailProps {
  invoice: Invoice;
  width?: number;
}

export function OriginalThumbnail({ invoice, width }: OriginalThumbnailProps) {
  const { t } = useTranslation();
  const openOriginal = useOpenOriginal(invoice);
  const { document } = invoice;

  if (!document || !openOriginal) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('invoices.actions.openPages', { title: document.title })}
      onPress={openOriginal}
    >
      <DocumentThumbnail
        documentId={document.id}
        renditionVersion={document.renditionVersion}
        hasThumbnail={document.hasThumbnail}
        width={width}
      />
    </Touchable>
  );
}
