import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceDetail } from '../../../api/invoices';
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
import { InvoiceWarningNotice } from '../warnings/InvoiceWarningNotice';
import type { PaymentDraft } from './paymentDraft';
import { usePaymentSubmission } from './usePaymentSubmission';

interface PaymentConfirmationSheetProps extends SheetProps {
  detail: InvoiceDetail;
  draft: PaymentDraft;
}

export function PaymentConfirmationSheet({
  detail,
  draft,
  onClose,
}: PaymentConfirmationSheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const language = useLanguage();
  const { submitPayment, closeSheet, isPending, isRefused, error } =
    usePaymentSubmission(detail, draft, onClose);
  const { invoice, warnings } = detail;
  const hasAvatar = !isNarrow && warnings.length === 0;
  const creditorName = getCreditorName(invoice, t);
  const cancellationNote = t(
    draft.bankAccount
      ? 'invoices.confirmation.cancellable'
      : 'invoices.confirmation.cancellableUntilCutOff',
  );
  const properties = [
    ...listPaymentProperties(invoice, t),
    {
      label: t('invoices.properties.source'),
      value: describeSource(draft.bankAccount, t),
    },
    {
      label: t('invoices.executionDate.label'),
      value: formatWeekdayAndDate(draft.executionDate, language),
    },
  ];

  return (
    <BottomSheet onClose={closeSheet} title={t('invoices.confirmation.title')}>
      <View accessible style={styles.summary}>
        {hasAvatar && <Avatar name={creditorName} shape="square" size={56} />}
        <FittedText
          variant="display"
          maxFontSizeMultiplier={maxFontScales.bar}
          style={hasAvatar && styles.belowAvatar}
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
      {warnings.length > 0 && (
        <View style={styles.warnings}>
          {warnings.map(warning => (
            <InvoiceWarningNotice
              key={warning.kind}
              invoice={invoice}
              warning={warning}
              isBrief
            />
          ))}
        </View>
      )}
      <ListGroup>
        {properties.map(property => (
          <PropertyRow key={property.label} layout="stacked" {...property} />
        ))}
      </ListGroup>
      {!error && <Footnote text={cancellationNote} />}
      <SheetFooter error={error}>
        <Button
          icon="lock-closed"
          label={t('invoices.confirmation.confirm')}
          isConfirmation
          isPending={isPending}
          disabled={isRefused}
          onPress={submitPayment}
        />
        {/* Guarded too, since it appears under the second tap of a double tap on Pay. */}
        {!isNarrow && (
          <Button
            variant="text"
            label={t('common.back')}
            isConfirmation
            onPress={closeSheet}
          />
        )}
      </SheetFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  warnings: { gap: spacing.xs },
  belowAvatar: { marginTop: spacing.row },
});
