import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { DocumentSummary } from '../../api/documents';
import { usePurgeDocuments } from '../../api/trash';
import type { SheetProps } from '../ui/BottomSheet';
import { InlineAlert } from '../ui/InlineAlert';
import { MutationSheet } from '../ui/MutationSheet';

export function useCanPurgeDocuments(): boolean {
  return useActiveAccount().permissions.includes('purge_documents');
}

interface PurgeDocumentsSheetProps extends SheetProps {
  documents: DocumentSummary[];
  onSuccess?: () => void;
}

export function PurgeDocumentsSheet({
  documents,
  ...sheetProps
}: PurgeDocumentsSheetProps) {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const purgeDocuments = usePurgeDocuments(documents.map(({ id }) => id));
  const count = documents.length;

  return (
    <MutationSheet
      {...sheetProps}
      mutation={purgeDocuments}
      icon="trash-outline"
      title={t('archive.trash.purge.title', { count })}
      body={t('archive.trash.purge.body', { count, title: documents[0].title })}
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
