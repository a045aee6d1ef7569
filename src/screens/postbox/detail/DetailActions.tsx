import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../../api/documents';
import { useShareDocument } from '../../../components/documents/useShareDocument';
import { IconButton } from '../../../components/ui/IconButton';
import { useHasPermission } from '../../../hooks/useHasPermission';

interface DetailActionsProps {
  document: DocumentDetail;
  onOpenMenu?: () => void;
}

/** The app bar actions of a document. */
export function DetailActions({ document, onOpenMenu }: DetailActionsProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { shareDocument, isPending } = useShareDocument(document);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('postbox.actions.share')}
        isPending={isPending}
        onPress={shareDocument}
      />
      {canChange && onOpenMenu && !document.deletedAt && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('postbox.actions.more')}
          onPress={onOpenMenu}
        />
      )}
    </>
  );
}
