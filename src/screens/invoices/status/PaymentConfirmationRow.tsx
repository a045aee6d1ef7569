import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getPaymentConfirmationPath } from '../../../api/bookkeeping';
import type { Invoice } from '../../../api/invoices';
import { ListRow } from '../../../components/ui/ListRow';
import { useToast } from '../../../context/ToastContext';
import { useShareDownload } from '../../../hooks/useShareDownload';

interface PaymentConfirmationRowProps {
  invoice: Invoice;
  paymentId: string;
}

/** Shares the PDF that confirms the executed payment `paymentId`. */
export function PaymentConfirmationRow({
  invoice,
  paymentId,
}: PaymentConfirmationRowProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();
  const title = t('bookkeeping.confirmation');

  function shareConfirmation() {
    shareDownload({
      apiPath: getPaymentConfirmationPath(paymentId),
      fileName: `${invoice.statusDate} ${title}.pdf`,
      mimeType: 'application/pdf',
    }).catch(showErrorToast);
  }

  return (
    <ListRow
      icon="share-outline"
      title={title}
      value={isPending ? undefined : 'PDF'}
      indicator={isPending && <ActivityIndicator aria-hidden />}
      disabled={isPending}
      onPress={shareConfirmation}
    />
  );
}
