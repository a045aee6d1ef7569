import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import type { SheetProps } from '../ui/BottomSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { InlineAlert } from '../ui/InlineAlert';
import { useDocumentActions } from './useDocumentActions';

interface DeleteDocumentsSheetProps extends SheetProps {
  documents: DocumentSummary[];
  onConfirmed: () => void;
}

export function DeleteDocumentsSheet({
  documents,
  onConfirmed,
  ...sheetProps
}: DeleteDocumentsSheetProps) {
  const { t } = useTranslation();
  const { deleteDocuments } = useDocumentActions();
  const count = documents.length;
  const hasUnpaidInvoice = documents.some(
    ({ invoice }) => invoice?.status === 'open' || invoice?.status === 'failed',
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash-outline"
      title={t('postbox.deletion.title', { count })}
      body={t('postbox.deletion.body', { count })}
      confirmLabel={t('postbox.deletion.confirm')}
      onConfirm={() => {
        sheetProps.onClose();
        deleteDocuments(documents);
        onConfirmed();
      }}
    >
      {hasUnpaidInvoice && (
        <InlineAlert
          tone="warning"
          message={t('postbox.deletion.unpaidInvoice')}
        />
      )}
    </ConfirmSheet>
  );
}
