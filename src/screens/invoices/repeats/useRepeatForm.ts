import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Invoice } from '../../../api/invoices';
import type { Repeat, RepeatSettings } from '../../../api/repeats';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { formatReference, normalizeIban } from '../../../utils/iban';
import { parseAmount, type Currency } from '../../../utils/money';
import { toFormValues } from '../form/invoiceFormValues';

export function isIsoDate(text: string): boolean {
  return z.iso.date().safeParse(text).success;
}

function createRepeatSchema(currency: Currency) {
  const dateMessage = createValidationMessage('invoices.form.invalidDate');
  return z.object({
    interval: z.enum(['monthly', 'quarterly', 'yearly']),
    nextDueDate: z.string().refine(isIsoDate, dateMessage),
    endDate: z
      .string()
      .transform(text => text || null)
      .refine(date => date === null || isIsoDate(date), dateMessage),
    amount: z
      .string()
      .transform(text => parseAmount(text, currency) ?? undefined)
      .refine(
        amount => amount !== undefined,
        createValidationMessage('invoices.form.invalidAmount'),
      ),
    iban: z.string().transform(normalizeIban),
    reference: z.string().transform(text => formatReference(text) || null),
    message: z.string().transform(text => text.trim() || null),
  });
}

export type RepeatFormValues = z.input<ReturnType<typeof createRepeatSchema>>;
export type RepeatForm = UseFormReturn<
  RepeatFormValues,
  unknown,
  RepeatSettings
>;

export function toDetailValues(source: Invoice | Repeat) {
  const { amount, iban, reference, message } = toFormValues(source);
  return { amount, iban, reference, message };
}

/** The server checks the ranges of the dates, and that the details are payable. */
export function useRepeatForm(
  defaultValues: RepeatFormValues,
  currency: Currency,
): RepeatForm {
  return useForm<RepeatFormValues, unknown, RepeatSettings>({
    mode: 'onTouched',
    resolver: zodResolver(createRepeatSchema(currency)),
    defaultValues,
  });
}
