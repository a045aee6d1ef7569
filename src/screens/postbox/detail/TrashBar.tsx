import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../../api/documents';
import {
  PurgeDocumentSheet,
  useCanPurgeDocuments,
} from '../../../components/documents/PurgeDocumentSheet';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatDate } from '../../../utils/dates';

interface TrashBarProps {
  document: DocumentDetail;
}

/** Replaces the toolbar of a document that is in the trash. */
export function TrashBar({ document }: TrashBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoreDocument } = useDocumentActions();
  const canPurge = useCanPurgeDocuments();
  const purgeSheet = useDisclosure();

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
        onPress={() => restoreDocument(document)}
      />
      {canPurge && (
        <Button
          variant="outlined"
          icon="trash-outline"
          label={t('archive.trash.purge.action')}
          onPress={purgeSheet.open}
        />
      )}
      {purgeSheet.isOpen && (
        <PurgeDocumentSheet
          document={document}
          onClose={purgeSheet.close}
          onSuccess={navigation.goBack}
        />
      )}
    </ActionBar>
  );
}
