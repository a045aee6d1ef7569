import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '../../../api/invoices';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ChangeRepeatSheet } from '../repeats/ChangeRepeatSheet';
import { StartRepeatSheet } from '../repeats/StartRepeatSheet';
import { PaymentConfirmationRow } from '../status/PaymentConfirmationRow';

interface FollowUpActionsProps {
  detail: InvoiceDetail;
}

export function FollowUpActions({ detail }: FollowUpActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A copy of the detail, so that a live update does not exchange the open sheet.
  const [sheetDetail, setSheetDetail] = useState<InvoiceDetail | null>(null);
  const { invoice, payment, repeat, canPayAgain, canRepeat } = detail;
  const hasRepeatRow = canRepeat || Boolean(repeat);
  const isExecuted = payment?.status === 'executed';
  const closeSheet = () => setSheetDetail(null);

  return (
    <>
      {(canPayAgain || hasRepeatRow || isExecuted) && (
        <ListGroup>
          {canPayAgain && (
            <ListRow
              icon="refresh-outline"
              title={t('invoices.failure.payAgain')}
              onPress={() =>
                navigation.navigate('NewPaymentForm', {
                  sourceInvoiceId: invoice.id,
                })
              }
            />
          )}
          {hasRepeatRow && (
            <ListRow
              icon="repeat"
              title={t('repeats.title')}
              value={
                repeat
                  ? t(`repeats.intervals.${repeat.interval}`)
                  : t('repeats.off')
              }
              onPress={canRepeat ? () => setSheetDetail(detail) : undefined}
            />
          )}
          {isExecuted && (
            <PaymentConfirmationRow invoice={invoice} paymentId={payment.id} />
          )}
        </ListGroup>
      )}
      {sheetDetail &&
        (sheetDetail.repeat ? (
          <ChangeRepeatSheet repeat={sheetDetail.repeat} onClose={closeSheet} />
        ) : (
          <StartRepeatSheet invoice={invoice} onClose={closeSheet} />
        ))}
    </>
  );
}
