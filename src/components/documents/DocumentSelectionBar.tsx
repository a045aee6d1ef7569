import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '../../api/documents';
import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';
import { TagSheet } from './TagSheet';
import { AppBar } from '../ui/AppBar';
import { IconButton } from '../ui/IconButton';

const BULK_ACTIONS = [
  {
    sheet: 'archive',
    icon: 'archive-outline',
    labelKey: 'postbox.actions.archive',
  },
  {
    sheet: 'edit',
    icon: 'pricetag-outline',
    labelKey: 'postbox.actions.editTags',
  },
  { sheet: 'delete', icon: 'trash-outline', labelKey: 'common.delete' },
] as const;

type SheetName = (typeof BULK_ACTIONS)[number]['sheet'];

interface DocumentSelectionBarProps {
  documents: DocumentSummary[];
  onClose: () => void;
}

/** Replaces the postbox's app bar in selection mode. */
export function DocumentSelectionBar({
  documents,
  onClose,
}: DocumentSelectionBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <AppBar
        title={t('postbox.selection.count', { count: documents.length })}
        backIcon="close"
        onBack={onClose}
        actions={BULK_ACTIONS.map(({ sheet, icon, labelKey }) => (
          <IconButton
            key={sheet}
            icon={icon}
            label={t(labelKey)}
            disabled={documents.length === 0}
            onPress={() => setOpenSheet(sheet)}
          />
        ))}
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
