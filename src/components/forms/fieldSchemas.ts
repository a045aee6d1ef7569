import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod';
import { createValidationMessage } from '../../i18n/validationMessage';
import { getToday, toIsoDate } from '../../utils/dates';

export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const CODE_LENGTH = 6;
export const EMPTY_ADDRESS = { street: '', postcode: '', town: '' };

const MINIMUM_AGE_YEARS = 16;

const REQUIRED = createValidationMessage('errors.fields.required');
const TOO_LONG = createValidationMessage('errors.fields.too_long');
const INVALID_BIRTH_DATE = createValidationMessage(
  'errors.fields.invalid_birth_date',
);

export const requiredTextSchema = z.string().trim().min(1, REQUIRED);

export const optionalDateSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(
    z.iso
      .date(createValidationMessage('archive.filter.invalidDate'))
      .nullable(),
  );

function createTextSchema(maxLength: number) {
  return requiredTextSchema.max(maxLength, TOO_LONG);
}

export const nameSchema = createTextSchema(70);

/** Checks the shape only. The server validates the syntax, including internationalised domains. */
export const emailSchema = createTextSchema(254).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  createValidationMessage('errors.fields.invalid_email'),
);

export const currentPasswordSchema = z.string().min(1, REQUIRED);

export const newPasswordSchema = z
  .string()
  .min(10, createValidationMessage('errors.fields.password_too_short'))
  .max(128, TOO_LONG);

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, createValidationMessage('auth.code.incomplete'));

export const birthDateSchema = z.iso
  .date(INVALID_BIRTH_DATE)
  .refine(
    date => date >= EARLIEST_BIRTH_DATE && date < getToday(),
    INVALID_BIRTH_DATE,
  )
  .refine(
    date =>
      date <= toIsoDate(subYears(parseISO(getToday()), MINIMUM_AGE_YEARS)),
    createValidationMessage('errors.fields.too_young'),
  );

export const addressSchema = z.object({
  street: createTextSchema(70),
  postcode: z
    .string()
    .trim()
    .regex(
      /^[1-9]\d{3}$/,
      createValidationMessage('errors.fields.invalid_postcode'),
    ),
  town: createTextSchema(35),
});
