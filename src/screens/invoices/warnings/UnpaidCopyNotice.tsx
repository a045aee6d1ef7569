import { useTranslation } from 'react-i18next';

import { useOpenInvoice } from '../../../components/invoices/useOpenInvoice';
import { InlineAlert } from '../../../components/ui/InlineAlert';

interface UnpaidCopyNoticeProps {
  copyId: string;
}

export function UnpaidCopyNotice({ copyId }: UnpaidCopyNoticeProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();

  return (
    <InlineAlert
      icon="copy"
      title={t('invoices.unpaidCopy.title')}
      message={t('invoices.unpaidCopy.body')}
      action={{
        label: t('invoices.unpaidCopy.open'),
        onPress: () => openInvoice(copyId),
      }}
    />
  );
}
