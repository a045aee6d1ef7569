import i18next from 'i18next';
import { z } from 'zod';

import { translateFieldError } from '../../../api/errorMessages';
import type { InvoiceDetail } from '../../../api/invoices';
import { requiredTextSchema } from '../../../components/forms/fieldSchemas';
import type { TranslationKey } from '../../../i18n/types';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { isValidIban } from '../../../utils/iban';
import { isAmbiguousAmount, toCents } from '../../../utils/money';
import {
  parseMoney,
  toFormValues,
  type InvoiceFormValues,
} from './invoiceFormValues';

const MAX_AMOUNT_CENTS = 99_999_999;

const fieldsSchema = z.object({
  creditorName: requiredTextSchema,
  iban: requiredTextSchema.refine(
    isValidIban,
    createValidationMessage('errors.fields.invalid_iban'),
  ),
  reference: z.string(),
  amount: requiredTextSchema,
  currency: z
    .enum(['CHF', 'EUR', ''])
    .refine(
      currency => currency.length > 0,
      createValidationMessage('invoices.form.currencyRequired'),
    ),
  dueDate: z
    .string()
    .refine(
      text => text === '' || z.iso.date().safeParse(text).success,
      createValidationMessage('invoices.form.invalidDate'),
    ),
  message: z.string(),
  creditorStreet: z.string(),
  creditorBuildingNumber: z.string(),
  creditorPostalCode: z.string(),
  creditorTown: requiredTextSchema,
  creditorCountry: requiredTextSchema,
});

export const INVOICE_FIELD_NAMES = fieldsSchema.keyof().options;

function findAmountError(values: InvoiceFormValues): TranslationKey | null {
  const { amount } = parseMoney(values);
  if (amount === null) {
    return isAmbiguousAmount(values.amount, values.currency || undefined)
      ? 'invoices.form.ambiguousAmount'
      : 'invoices.form.invalidAmount';
  }
  const cents = toCents(amount);
  return cents > 0 && cents <= MAX_AMOUNT_CENTS
    ? null
    : 'errors.fields.amount_out_of_range';
}

/** Validates the form. A server error in `detail` applies for as long as its field is unchanged. */
export function createInvoiceSchema({ invoice, fieldErrors }: InvoiceDetail) {
  const savedValues = toFormValues(invoice);

  return fieldsSchema.superRefine((values, context) => {
    const amountError = findAmountError(values);
    if (amountError) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: i18next.t(amountError),
      });
    }
    for (const name of INVOICE_FIELD_NAMES) {
      const errorCode = fieldErrors[name];
      if (errorCode && values[name] === savedValues[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: translateFieldError(errorCode),
        });
      }
    }
  });
}
