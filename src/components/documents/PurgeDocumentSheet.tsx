import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { DocumentSummary } from '../../api/documents';
import { usePurgeDocument } from '../../api/trash';
import type { SheetProps } from '../ui/BottomSheet';
import { InlineAlert } from '../ui/InlineAlert';
import { MutationSheet } from '../ui/MutationSheet';

export function useCanPurgeDocuments(): boolean {
  return useActiveAccount().permissions.includes('purge_documents');
}

interface PurgeDocumentSheetProps extends SheetProps {
  document: DocumentSummary;
  onSuccess?: () => void;
}

export function PurgeDocumentSheet({
  document,
  ...sheetProps
}: PurgeDocumentSheetProps) {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const purgeDocument = usePurgeDocument(document.id);

  return (
    <MutationSheet
      {...sheetProps}
      mutation={purgeDocument}
      icon="trash-outline"
      title={t('archive.trash.purge.title')}
      body={t('archive.trash.purge.body', { title: document.title })}
      confirmLabel={t('archive.trash.purge.confirm')}
      successMessage={t('archive.trash.purge.success')}
    >
      {account.type === 'business' && (
        <InlineAlert
          tone="warning"
          message={t('archive.trash.purge.retentionDuty')}
        />
      )}
    </MutationSheet>
  );
}
