import { z } from 'zod';

import { createValidationMessage } from '../../i18n/validationMessage';
import { parseAmount, type Currency } from '../../utils/money';

/** Parses a typed amount to a decimal string, and blank text to null. */
export function createOptionalAmountSchema(currency: Currency) {
  return z
    .string()
    .refine(
      text => text.trim() === '' || parseAmount(text, currency) !== null,
      createValidationMessage('invoices.form.invalidAmount'),
    )
    .transform(text => parseAmount(text, currency));
}
