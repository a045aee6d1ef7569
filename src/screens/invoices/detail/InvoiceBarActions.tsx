import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import {
  describeAmount,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { UnsavedEditContext } from '../form/UnsavedEditContext';
import { useOpenOriginal } from './useOpenOriginal';
import { usePaidMarking } from './usePaidMarking';

interface InvoiceBarActionsProps {
  detail: InvoiceDetail;
  onDismiss: () => void;
}

export function InvoiceBarActions({
  detail,
  onDismiss,
}: InvoiceBarActionsProps) {
  const { t } = useTranslation();
  const { invoice } = detail;
  const menu = useDisclosure();
  const menuActions = useMenuActions(detail, onDismiss);
  const openOriginal = useOpenOriginal(invoice);

  return (
    <>
      {openOriginal && (
        <IconButton
          icon="document-text-outline"
          label={t('invoices.actions.viewOriginal')}
          onPress={openOriginal}
        />
      )}
      {menuActions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('invoices.actions.more')}
          onPress={menu.open}
        />
      )}
      {menu.isOpen && (
        <ActionSheet
          onClose={menu.close}
          title={getCreditorName(invoice, t)}
          subtitle={describeAmount(invoice, t)}
          actions={menuActions}
        />
      )}
    </>
  );
}

function useMenuActions(
  { invoice, canMarkPaid, canDismiss }: InvoiceDetail,
  onDismiss: () => void,
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markPaid } = usePaidMarking(invoice.id);
  const { documentId } = invoice;
  const editGuard = useContext(UnsavedEditContext);
  const actions: SheetAction[] = [];

  function closeFormAndRun(action: () => void) {
    if (editGuard.current) {
      editGuard.current.runAfterDiscard(action);
    } else {
      action();
    }
  }

  if (documentId !== null) {
    actions.push({
      label: t('invoices.actions.openDocument'),
      icon: 'mail-open-outline',
      onPress: () => navigation.navigate('DocumentDetail', { documentId }),
    });
  }
  if (canMarkPaid) {
    actions.push({
      label: t('invoices.actions.markPaid'),
      icon: 'checkmark-circle-outline',
      onPress: () => closeFormAndRun(markPaid),
    });
  }
  if (canDismiss) {
    actions.push({
      label: t('invoices.actions.dismiss'),
      icon: 'close-circle-outline',
      onPress: () => closeFormAndRun(onDismiss),
      isDestructive: true,
    });
  }
  return actions;
}
