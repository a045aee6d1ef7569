import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveVat } from '../../../api/bookkeeping';
import type { InvoiceDetail } from '../../../api/invoices';
import { createOptionalAmountSchema } from '../../../components/forms/amountSchema';
import { FormTextField } from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FieldRow } from '../../../components/ui/FieldRow';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { formatAmount, parseAmount, type Currency } from '../../../utils/money';

const MAX_VAT_NUMBER_LENGTH = 40;
const MAX_LINE_COUNT = 10;
const MAX_RATE = 100;
const EMPTY_LINE = { rate: '', amount: '' };

function parseRate(text: string): string | null {
  const rate = parseAmount(text.replace('%', ''));
  return rate !== null && Number(rate) <= MAX_RATE ? rate : null;
}

function createVatSchema(currency: Currency) {
  const lineSchema = z
    .object({
      rate: z.string().trim(),
      amount: createOptionalAmountSchema(currency),
    })
    .refine(
      ({ rate, amount }) =>
        (rate === '' && amount === null) || parseRate(rate) !== null,
      {
        path: ['rate'],
        ...createValidationMessage('bookkeeping.vat.invalidRate'),
      },
    );

  return z.object({
    vatNumber: z.string().transform(text => text.trim() || null),
    vatLines: z.array(lineSchema).transform(lines =>
      lines.flatMap(line => {
        const rate = parseRate(line.rate);
        return rate === null ? [] : [{ rate, amount: line.amount }];
      }),
    ),
  });
}

interface VatSheetProps extends SheetProps {
  detail: InvoiceDetail;
}

export function VatSheet(props: VatSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={props.onClose}
      title={t('bookkeeping.vat.title')}
      subtitle={t('bookkeeping.vat.subtitle')}
    >
      <VatForm {...props} />
    </BottomSheet>
  );
}

function VatForm({ detail: { invoice, bill }, onClose }: VatSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const saveVat = useSaveVat(invoice);
  const currency = invoice.currency ?? 'CHF';
  const storedLines = (bill.vatLines ?? []).map(({ rate, amount }) => ({
    rate,
    amount: amount === null ? '' : formatAmount(amount),
  }));
  const form = useForm({
    resolver: zodResolver(createVatSchema(currency)),
    defaultValues: {
      vatNumber: bill.vatNumber ?? '',
      vatLines: storedLines.length > 0 ? storedLines : [EMPTY_LINE],
    },
  });
  const { control } = form;
  const lines = useFieldArray({ control, name: 'vatLines' });
  useSheetDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async values => {
    await saveVat.mutateAsync(values);
    onClose();
    showToast(t('bookkeeping.vat.saved'));
  });

  return (
    <>
      <FormTextField
        control={control}
        name="vatNumber"
        label={t('bills.details.vatNumber')}
        maxLength={MAX_VAT_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {lines.fields.map(({ id }, index) => (
        <FieldRow key={id}>
          <FormTextField
            control={control}
            name={`vatLines.${index}.rate`}
            label={t('bookkeeping.vat.rate')}
            keyboardType="decimal-pad"
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name={`vatLines.${index}.amount`}
            label={t('bookkeeping.vat.amount', { currency })}
            keyboardType="decimal-pad"
            autoComplete="off"
          />
        </FieldRow>
      ))}
      {lines.fields.length < MAX_LINE_COUNT && (
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={t('bookkeeping.vat.addRate')}
          onPress={() => lines.append(EMPTY_LINE)}
        />
      )}
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
