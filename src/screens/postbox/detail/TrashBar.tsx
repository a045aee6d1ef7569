import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../../api/documents';
import { useCanPurgeDocuments } from '../../../components/documents/PurgeDocumentsSheet';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { formatDate } from '../../../utils/dates';

interface TrashBarProps {
  document: DocumentDetail;
  onPurge: () => void;
}

/** Replaces the toolbar of a document that is in the trash. */
export function TrashBar({ document, onPurge }: TrashBarProps) {
  const { t } = useTranslation();
  const { restoreDocuments } = useDocumentActions();
  const canPurge = useCanPurgeDocuments();

  return (
    <ActionBar>
      {document.purgeAt !== null && (
        <AppText variant="label" color="danger" align="center">
          {t('archive.trash.purgeDate', { date: formatDate(document.purgeAt) })}
        </AppText>
      )}
      <Button
        icon="arrow-undo-outline"
        label={t('archive.trash.restore')}
        onPress={() => restoreDocuments([document])}
      />
      {canPurge && (
        <Button
          variant="outlined"
          icon="trash-outline"
          label={t('archive.trash.purge.action')}
          onPress={onPurge}
        />
      )}
    </ActionBar>
  );
}
