import i18next from 'i18next';
import { z } from 'zod';

import type { ApiError } from '../../../api/ApiError';
import { translateFieldError } from '../../../api/errorMessages';
import { requiredTextSchema } from '../../../components/forms/fieldSchemas';
import type { TranslationKey } from '../../../i18n/types';
import { createValidationMessage } from '../../../i18n/validationMessage';
import { isValidIban } from '../../../utils/iban';
import { isAmbiguousAmount, toCents } from '../../../utils/money';
import {
  INVOICE_FIELD_NAMES,
  parseMoney,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';

const MAX_AMOUNT_CENTS = 99_999_999;

/** The other fields that the server's rules for a field read. */
const FIELD_DEPENDENCIES: Partial<
  Record<InvoiceFieldName, InvoiceFieldName[]>
> = {
  reference: ['iban'],
  currency: ['iban'],
};

/** The errors that the server found in `values`: the stored ones, or those of a refused edit. */
export interface ServerValidation {
  values: InvoiceFormValues;
  fieldErrors: ApiError['fields'];
}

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

/** A server error applies until its field, or a field that it depends on, changes. */
function findServerError(
  name: InvoiceFieldName,
  values: InvoiceFormValues,
  validations: ServerValidation[],
) {
  const inputNames = [name, ...(FIELD_DEPENDENCIES[name] ?? [])];
  return validations
    .filter(validation =>
      inputNames.every(
        inputName => values[inputName] === validation.values[inputName],
      ),
    )
    .map(validation => validation.fieldErrors[name])
    .find(errorCode => errorCode !== undefined);
}

export function createInvoiceSchema(
  listServerValidations: () => ServerValidation[],
) {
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
      const errorCode = findServerError(name, values, listServerValidations());
      if (errorCode) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: translateFieldError(errorCode),
        });
      }
    }
  });
}
