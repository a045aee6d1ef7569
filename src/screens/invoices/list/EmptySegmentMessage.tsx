import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { InvoiceStatus } from '../../../api/invoices';
import { Button } from '../../../components/ui/Button';
import { StateMessage } from '../../../components/ui/StateMessage';

const BADGES = {
  open: { icon: 'checkmark', tone: 'success' },
  scheduled: { icon: 'time-outline', tone: 'info' },
  paid: { icon: 'receipt-outline', tone: 'accent' },
  failed: { icon: 'checkmark', tone: 'success' },
} as const;

interface EmptySegmentMessageProps {
  status: InvoiceStatus;
}

export function EmptySegmentMessage({ status }: EmptySegmentMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateMessage
      badge={BADGES[status]}
      title={t(`invoices.emptyTitle.${status}`)}
      body={t(`invoices.emptyBody.${status}`)}
    >
      {status === 'open' && (
        <Button
          variant="tinted"
          icon="scan-outline"
          label={t('invoices.scanInvoice')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </StateMessage>
  );
}
