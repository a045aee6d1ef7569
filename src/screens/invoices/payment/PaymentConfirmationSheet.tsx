import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  describeAmount,
  describeSource,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FittedText } from '../../../components/ui/FittedText';
import { Footnote } from '../../../components/ui/Footnote';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { SheetFooter } from '../../../components/ui/SheetFooter';
import { useLanguage } from '../../../hooks/useLanguage';
import { maxFontScales, spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatWeekdayAndDate } from '../../../utils/dates';
import { listPaymentProperties } from '../detail/paymentProperties';
import type { PaymentOrder } from './paymentOrder';
import { usePaymentSubmission } from './usePaymentSubmission';

interface PaymentConfirmationSheetProps extends SheetProps {
  order: PaymentOrder;
}

export function PaymentConfirmationSheet({
  order,
  onClose,
}: PaymentConfirmationSheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const language = useLanguage();
  const { submitPayment, isPending, failure } = usePaymentSubmission(order);
  const { invoice, bankAccount, request } = order;
  const creditorName = getCreditorName(invoice, t);
  const properties = [
    ...listPaymentProperties(invoice, t),
    {
      label: t('invoices.properties.source'),
      value: describeSource(bankAccount, t),
    },
    {
      label: t('invoices.executionDate.label'),
      value: formatWeekdayAndDate(request.executionDate, language),
    },
  ];

  return (
    <BottomSheet onClose={onClose} title={t('invoices.confirmation.title')}>
      <View accessible style={styles.summary}>
        {!isNarrow && <Avatar name={creditorName} shape="square" size={56} />}
        <FittedText
          variant="display"
          maxFontSizeMultiplier={maxFontScales.bar}
          style={!isNarrow && styles.belowAvatar}
        >
          {describeAmount(invoice, t)}
        </FittedText>
        <AppText
          variant={isNarrow ? 'label' : 'body'}
          color="tertiary"
          align="center"
        >
          {t('invoices.confirmation.recipient', { creditorName })}
        </AppText>
      </View>
      <ListGroup>
        {properties.map(property => (
          <PropertyRow key={property.label} layout="stacked" {...property} />
        ))}
      </ListGroup>
      {!failure && <Footnote text={t('invoices.confirmation.cancellable')} />}
      <SheetFooter error={failure?.message}>
        <Button
          icon="lock-closed"
          label={t('invoices.confirmation.confirm')}
          isConfirmation
          isPending={isPending}
          disabled={failure?.canRetry === false}
          onPress={submitPayment}
        />
        {!isNarrow && (
          <Button variant="text" label={t('common.back')} onPress={onClose} />
        )}
      </SheetFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  belowAvatar: { marginTop: spacing.row },
});
