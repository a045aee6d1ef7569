import { useTranslation } from 'react-i18next';

import type { DiscardRequest } from '../../context/SheetContext';
import type { SheetProps } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps extends SheetProps, DiscardRequest {}

export function DiscardSheet({
  prompt,
  onDiscard,
  onClose,
}: DiscardSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      onClose={onClose}
      icon="alert-circle-outline"
      title={prompt?.title ?? t('ui.discard.title')}
      body={prompt?.body ?? t('ui.discard.body')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.cancel')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
