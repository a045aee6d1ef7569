import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSettlePayment, type Payment } from '../../../api/payments';
import { FormDateField } from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { RadioCard } from '../../../components/ui/RadioCard';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { spacing } from '../../../theme/tokens';
import { getToday, toZurichDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

const OUTCOMES = ['paid', 'unpaid'] as const;

type Outcome = (typeof OUTCOMES)[number];

function createSettlementSchema(
  outcome: Outcome | undefined,
  confirmationDate: string,
) {
  const paidDateSchema = z.iso
    .date(createValidationMessage('invoices.form.invalidDate'))
    .refine(
      date => confirmationDate <= date && date <= getToday(),
      createValidationMessage('invoices.settlement.dateOutOfRange'),
    );
  return z.object({
    paidDate: outcome === 'paid' ? paidDateSchema : z.string(),
  });
}

interface SettlePaymentSheetProps extends SheetProps {
  payment: Payment;
}

/** Asks what the user's e-banking shows for a payment that the bank does not report. */
export function SettlePaymentSheet(props: SettlePaymentSheetProps) {
  const { t } = useTranslation();
  const { creditorName, amount, currency } = props.payment;

  return (
    <BottomSheet
      onClose={props.onClose}
      title={t('invoices.settlement.title')}
      subtitle={`${creditorName} · ${formatMoney(amount, currency)}`}
    >
      <SettlementForm {...props} />
    </BottomSheet>
  );
}

function SettlementForm({ payment, onClose }: SettlePaymentSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutateAsync: settlePayment } = useSettlePayment(payment.id);
  const [outcome, setOutcome] = useState<Outcome>();
  const today = getToday();
  const confirmationDate = toZurichDate(payment.createdAt);
  const form = useForm({
    resolver: zodResolver(createSettlementSchema(outcome, confirmationDate)),
    defaultValues: {
      paidDate: payment.executionDate < today ? payment.executionDate : today,
    },
  });

  const submission = useFormSubmission(form, async ({ paidDate }) => {
    if (outcome) {
      await settlePayment(outcome === 'paid' ? paidDate : null);
      onClose();
      showToast(t(`invoices.settlement.${outcome}.done`));
    }
  });

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('invoices.settlement.title')}
        style={styles.options}
      >
        {OUTCOMES.map(option => (
          <RadioCard
            key={option}
            title={t(`invoices.settlement.${option}.title`)}
            subtitle={t(`invoices.settlement.${option}.subtitle`)}
            isSelected={option === outcome}
            onPress={() => setOutcome(option)}
          />
        ))}
      </View>
      {outcome === 'paid' && (
        <FormDateField
          control={form.control}
          name="paidDate"
          label={t('paySeveral.paidMarking.date')}
          minimumDate={confirmationDate}
          maximumDate={today}
          onSubmitEditing={submission.submitForm}
        />
      )}
      {outcome && (
        <InlineAlert
          tone={outcome === 'paid' ? 'accent' : 'warning'}
          message={t(`invoices.settlement.${outcome}.consequence`)}
        />
      )}
      <SubmitFooter
        submission={submission}
        label={t('common.save')}
        disabled={!outcome}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
