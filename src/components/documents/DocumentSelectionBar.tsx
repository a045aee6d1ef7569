import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentStatus, DocumentSummary } from '../../api/documents';
import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';
import { SelectionAppBar, type SelectionAction } from './SelectionAppBar';
import { TagSheet } from './TagSheet';
import { useDocumentActions } from './useDocumentActions';

interface DocumentSelectionBarProps {
  documents: DocumentSummary[];
  /** Whether the list has only archived documents. */
  isArchive?: boolean;
  onClose: () => void;
}

/** Replaces the app bar of the postbox, the archive or a search in selection mode. */
export function DocumentSelectionBar({
  documents,
  isArchive = false,
  onClose,
}: DocumentSelectionBarProps) {
  const { t } = useTranslation();
  const { changeDocuments } = useDocumentActions();
  const [openSheet, setOpenSheet] = useState<
    'archive' | 'edit' | 'delete' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const newDocuments = documents.filter(({ status }) => status === 'new');
  const areArchived =
    documents.length === 0
      ? isArchive
      : documents.every(({ status }) => status === 'archived');

  function changeStatus(
    changedDocuments: DocumentSummary[],
    status: DocumentStatus,
  ) {
    changeDocuments(changedDocuments, { status });
    onClose();
  }

  const statusActions: SelectionAction[] = areArchived
    ? [
        {
          icon: 'mail-open-outline',
          label: t('postbox.actions.moveToPostbox'),
          onPress: () => changeStatus(documents, 'new'),
        },
      ]
    : [
        {
          icon: 'checkmark-circle-outline',
          label: t('postbox.actions.markProcessed'),
          disabled: newDocuments.length === 0,
          onPress: () => changeStatus(newDocuments, 'processed'),
        },
        {
          icon: 'archive-outline',
          label: t('postbox.actions.archive'),
          onPress: () => setOpenSheet('archive'),
        },
      ];

  return (
    <>
      <SelectionAppBar
        count={documents.length}
        onClose={onClose}
        actions={[
          ...statusActions,
          {
            icon: 'pricetag-outline',
            label: t('postbox.actions.editTags'),
            onPress: () => setOpenSheet('edit'),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {(openSheet === 'archive' || openSheet === 'edit') && (
        <TagSheet
          onClose={closeSheet}
          mode={openSheet}
          documents={documents}
          onSubmitted={onClose}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteDocumentsSheet
          onClose={closeSheet}
          documents={documents}
          onConfirmed={onClose}
        />
      )}
    </>
  );
}
