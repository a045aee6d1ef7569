import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetPaidDate } from '../../../api/invoiceSelection';
import { FormDateField } from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { getToday } from '../../../utils/dates';

const paidMarkingSchema = z.object({
  paidDate: z.iso
    .date(createValidationMessage('invoices.form.invalidDate'))
    .refine(
      date => date <= getToday(),
      createValidationMessage('paySeveral.paidMarking.futureDate'),
    ),
});

interface MarkPaidSheetProps extends SheetProps {
  invoiceIds: string[];
  subtitle: string;
  onMarked?: () => void;
}

/** Asks on which day the invoices were paid outside Couvert. */
export function MarkPaidSheet(props: MarkPaidSheetProps) {
  const { t } = useTranslation();
  // After a lost response, the invoices have already left the caller's selection.
  const [{ invoiceIds, subtitle }] = useState(props);

  return (
    <BottomSheet
      onClose={props.onClose}
      title={t('invoices.actions.markPaid')}
      subtitle={subtitle}
    >
      <PaidDateForm {...props} invoiceIds={invoiceIds} />
    </BottomSheet>
  );
}

function PaidDateForm({ invoiceIds, onClose, onMarked }: MarkPaidSheetProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: setPaidDate } = useSetPaidDate(invoiceIds);
  const count = invoiceIds.length;
  const form = useForm({
    resolver: zodResolver(paidMarkingSchema),
    defaultValues: { paidDate: getToday() },
  });

  function reopenInvoices() {
    setPaidDate(null).then(
      () => showToast(t('paySeveral.paidMarking.reopened', { count })),
      showErrorToast,
    );
  }

  const submission = useFormSubmission(form, async ({ paidDate }) => {
    await setPaidDate(paidDate);
    onClose();
    onMarked?.();
    showToast(t('paySeveral.paidMarking.marked', { count }), {
      label: t('common.undo'),
      onPress: reopenInvoices,
    });
  });

  return (
    <>
      <FormDateField
        control={form.control}
        name="paidDate"
        label={t('paySeveral.paidMarking.date')}
        hint={t('paySeveral.paidMarking.hint')}
        maximumDate={getToday()}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
