import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { InlineAlert } from '../ui/InlineAlert';
import { useDocumentActions } from './useDocumentActions';

interface DeleteDocumentsSheetProps extends SheetProps {
  documents: DocumentSummary[];
  onConfirmed: () => void;
}

/** Deletes those of `documents` that can be deleted, and names the others. */
export function DeleteDocumentsSheet({
  documents,
  onConfirmed,
  onClose,
}: DeleteDocumentsSheetProps) {
  const { t } = useTranslation();
  const { deleteDocuments } = useDocumentActions();
  const deletableDocuments = documents.filter(
    document => document.mayDelete && !document.hasScheduledPayment,
  );
  const count = deletableDocuments.length;
  const hasUnpaidInvoice = deletableDocuments.some(
    ({ invoice }) => invoice?.status === 'open' || invoice?.status === 'failed',
  );
  const exclusions = (
    <>
      <ExcludedDocuments
        reason={t('postbox.deletion.scheduledPayment')}
        documents={documents.filter(
          document => document.mayDelete && document.hasScheduledPayment,
        )}
      />
      <ExcludedDocuments
        reason={t('postbox.deletion.notPermitted')}
        documents={documents.filter(document => !document.mayDelete)}
      />
    </>
  );

  if (count === 0) {
    return (
      <BottomSheet onClose={onClose} title={t('postbox.deletion.impossible')}>
        {exclusions}
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      onClose={onClose}
      icon="trash-outline"
      title={
        documents.length > count
          ? t('postbox.deletion.partialTitle', {
              deletable: count,
              total: documents.length,
            })
          : t('postbox.deletion.title', { count })
      }
      body={t('postbox.deletion.body', { count })}
      confirmLabel={t('postbox.deletion.confirm')}
      onConfirm={() => {
        onClose();
        deleteDocuments(deletableDocuments);
        onConfirmed();
      }}
    >
      {exclusions}
      {hasUnpaidInvoice && (
        <InlineAlert
          tone="warning"
          message={t('postbox.deletion.unpaidInvoice')}
        />
      )}
    </ConfirmSheet>
  );
}

interface ExcludedDocumentsProps {
  reason: string;
  documents: DocumentSummary[];
}

function ExcludedDocuments({ reason, documents }: ExcludedDocumentsProps) {
  return (
    documents.length > 0 && (
      <InlineAlert
        title={reason}
        message={documents.map(document => document.title).join('\n')}
      />
    )
  );
}
