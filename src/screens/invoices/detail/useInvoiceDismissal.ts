import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDismissInvoice,
  useRestoreInvoice,
} from '../../../api/invoiceMutations';
import type { InvoiceDetail } from '../../../api/invoices';
import { isRetryable } from '../../../api/retryableErrors';
import { useToast } from '../../../context/ToastContext';

export interface InvoiceDismissal {
  removeInvoice: () => void;
  archiveWithoutPaying: () => void;
  isPending: boolean;
}

/**
 * Dismisses the invoice and closes its screen. While the response is pending or lost, a 404 of
 * `detailQuery` proves the success.
 */
export function useInvoiceDismissal(
  invoiceId: string,
  detailQuery: UseQueryResult<InvoiceDetail>,
): InvoiceDismissal {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { mutate, variables, error, isPending, isSuccess } =
    useDismissInvoice(invoiceId);
  const restoration = useRestoreInvoice(invoiceId);
  const isUnanswered = isPending || (error !== null && isRetryable(error));
  const isNotFound = detailQuery.error?.status === HttpStatusCode.NotFound;
  const isDismissed = isSuccess || (isUnanswered && isNotFound);

  const closeScreen = useEffectEvent(() => {
    const undoAction = {
      label: t('common.undo'),
      // The callbacks of `mutate` no longer fire once the screen has closed.
      onPress: () => restoration.mutateAsync().catch(showErrorToast),
    };
    const invoice = detailQuery.data?.invoice;
    const canRestore = Boolean(invoice?.documentId || invoice?.isManual);
    navigation.goBack();
    if (variables?.archiveDocument) {
      showToast(t('invoices.duplicate.archived'));
    } else {
      showToast(
        t('invoices.actions.dismissed'),
        canRestore ? undoAction : undefined,
      );
    }
  });
  useEffect(() => {
    if (isDismissed) {
      closeScreen();
    }
  }, [isDismissed]);

  function dismissInvoice(archiveDocument: boolean) {
    mutate({ archiveDocument }, { onError: showErrorToast });
  }

  return {
    removeInvoice: () => dismissInvoice(false),
    archiveWithoutPaying: () => dismissInvoice(true),
    isPending,
  };
}
