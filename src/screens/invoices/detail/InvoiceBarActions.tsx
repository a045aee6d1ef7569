import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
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
import { useInvoiceActions } from './useInvoiceActions';
import { useOpenOriginal } from './useOpenOriginal';

interface InvoiceBarActionsProps {
  invoice: Invoice;
}

export function InvoiceBarActions({ invoice }: InvoiceBarActionsProps) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const menuActions = useMenuActions(invoice);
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

function useMenuActions(invoice: Invoice): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markPaid, removeInvoice } = useInvoiceActions(invoice);
  const { documentId } = invoice;
  const actions: SheetAction[] = [];

  if (documentId !== null) {
    actions.push({
      label: t('invoices.actions.openDocument'),
      icon: 'mail-open-outline',
      onPress: () => navigation.navigate('DocumentDetail', { documentId }),
    });
  }
  if (invoice.canEdit) {
    actions.push(
      {
        label: t('invoices.actions.markPaid'),
        icon: 'checkmark-circle-outline',
        onPress: markPaid,
      },
      {
        label: t('invoices.actions.dismiss'),
        icon: 'close-circle-outline',
        onPress: removeInvoice,
        isDestructive: true,
      },
    );
  }
  return actions;
}
