import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import { ForwardSheet } from '../../../components/documents/ForwardSheet';
import {
  describeAmount,
  describeInvoice,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { UnsavedEditContext } from '../form/UnsavedEditContext';
import { MarkPaidSheet } from './MarkPaidSheet';
import { useDocumentSheet } from './useDocumentSheet';
import { useInvoiceCheck } from './useInvoiceCheck';
import { useOpenOriginal } from './useOpenOriginal';

interface InvoiceBarActionsProps {
  detail: InvoiceDetail;
  onDismiss: () => void;
}

export function InvoiceBarActions({
  detail,
  onDismiss,
}: InvoiceBarActionsProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { invoice } = detail;
  // A copy of the detail, so that the menu cannot check a version that arrived behind it.
  const [menuDetail, setMenuDetail] = useState<InvoiceDetail | null>(null);
  const markPaidSheet = useDisclosure();
  const forwardSheet = useDocumentSheet();
  const menuActions = useMenuActions(menuDetail ?? detail, {
    onForward: forwardSheet.open,
    onMarkPaid: markPaidSheet.open,
    onDismiss,
  });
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
          onPress={() => setMenuDetail(detail)}
        />
      )}
      {menuDetail && (
        <ActionSheet
          onClose={() => setMenuDetail(null)}
          title={getCreditorName(invoice, t)}
          subtitle={describeAmount(invoice, t)}
          actions={menuActions}
        />
      )}
      {markPaidSheet.isOpen && (
        <MarkPaidSheet
          onClose={markPaidSheet.close}
          invoiceIds={[invoice.id]}
          subtitle={describeInvoice(invoice, t)}
        />
      )}
      {forwardSheet.document && (
        <ForwardSheet
          onClose={forwardSheet.close}
          document={forwardSheet.document}
          onHandedOver={closeScreen}
        />
      )}
    </>
  );
}

interface MenuHandlers {
  onForward: (documentId: string) => void;
  onMarkPaid: () => void;
  onDismiss: () => void;
}

function useMenuActions(
  { invoice, canCheck, canMarkPaid, canDismiss }: InvoiceDetail,
  { onForward, onMarkPaid, onDismiss }: MenuHandlers,
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChange = useHasPermission('change_content');
  const { markChecked } = useInvoiceCheck(invoice);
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
  if (canChange && documentId !== null && !invoice.isInTrash) {
    actions.push({
      label: t('postbox.actions.forward'),
      icon: 'arrow-redo-outline',
      onPress: () => onForward(documentId),
    });
  }
  if (canCheck) {
    actions.push({
      label: t('collaboration.markChecked'),
      icon: 'shield-checkmark-outline',
      onPress: () => closeFormAndRun(markChecked),
    });
  }
  if (canMarkPaid) {
    actions.push({
      label: t('invoices.actions.markPaid'),
      icon: 'checkmark-circle-outline',
      onPress: () => closeFormAndRun(onMarkPaid),
    });
  }
  if (canDismiss) {
    actions.push({
      label: t(
        invoice.isManual ? 'newPayment.remove' : 'invoices.actions.dismiss',
      ),
      icon: 'close-circle-outline',
      onPress: () => closeFormAndRun(onDismiss),
      isDestructive: true,
    });
  }
  return actions;
}
