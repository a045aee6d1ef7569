import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardRequest } from '../../context/SheetContext';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  request: DiscardRequest | null;
  onChange: (request: null) => void;
}

// Each render of an open sheet updates SheetProvider, the parent. `memo` breaks that cycle.
export const DiscardSheet = memo(DiscardSheetContent);

function DiscardSheetContent({ request, onChange }: DiscardSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={request !== null}
      onClose={() => onChange(null)}
      icon="alert-circle-outline"
      title={request?.prompt?.title ?? t('ui.discard.title')}
      body={request?.prompt?.body ?? t('ui.discard.body')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.cancel')}
      onConfirm={() => {
        onChange(null);
        request?.onDiscard();
      }}
    />
  );
}
