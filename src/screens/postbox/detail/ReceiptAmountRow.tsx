import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveReceiptAmount } from '../../../api/bookkeeping';
import type { DocumentDetail } from '../../../api/documents';
import { createOptionalAmountSchema } from '../../../components/forms/amountSchema';
import { FormTextField } from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { formatAmount, formatMoney, type Currency } from '../../../utils/money';

const CURRENCY_OPTIONS = [
  { value: 'CHF', label: 'CHF' },
  { value: 'EUR', label: 'EUR' },
] as const;

/** A document keeps showing its amount after its category has changed. */
export function hasReceiptAmountRow(document: DocumentDetail): boolean {
  return (
    !document.isInvoice &&
    (document.category === 'receipt' || document.receiptAmount !== null)
  );
}

interface ReceiptAmountRowProps {
  document: DocumentDetail;
  isEditable: boolean;
}

export function ReceiptAmountRow({
  document,
  isEditable,
}: ReceiptAmountRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { receiptAmount } = document;
  const emptyValue = isEditable ? t('bookkeeping.receipt.add') : '–';

  return (
    <>
      <PropertyRow
        label={t('invoices.fields.amount')}
        value={
          receiptAmount
            ? formatMoney(receiptAmount.amount, receiptAmount.currency)
            : emptyValue
        }
        onPress={isEditable ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <BottomSheet
          onClose={sheet.close}
          title={t('bookkeeping.receipt.title')}
          subtitle={document.title}
        >
          <ReceiptAmountForm document={document} onClose={sheet.close} />
        </BottomSheet>
      )}
    </>
  );
}

interface ReceiptAmountFormProps extends SheetProps {
  document: DocumentDetail;
}

function ReceiptAmountForm({
  document: { id, receiptAmount },
  onClose,
}: ReceiptAmountFormProps) {
  const { t } = useTranslation();
  const saveAmount = useSaveReceiptAmount(id);
  const [currency, setCurrency] = useState<Currency>(
    receiptAmount?.currency ?? 'CHF',
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount: createOptionalAmountSchema(currency) }),
    ),
    defaultValues: {
      amount: receiptAmount ? formatAmount(receiptAmount.amount) : '',
    },
  });
  const submission = useFormSubmission(form, ({ amount }) =>
    saveAmount.mutateAsync({ amount, currency }).then(onClose),
  );
  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
      <SegmentedControl
        label={t('invoices.fields.currency')}
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={setCurrency}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={t('invoices.fields.amount')}
        hint={t('bookkeeping.receipt.hint')}
        keyboardType="decimal-pad"
        autoComplete="off"
      />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
