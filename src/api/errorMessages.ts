import i18next from 'i18next';
import { ApiError } from './ApiError';

/** Returns the user-facing text of `error`. A code that only a newer server knows gets the generic text. */
export function translateError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unexpected';
  return i18next.t(`errors.codes.${code}`, {
    defaultValue: i18next.t('errors.codes.unexpected'),
  });
}

/** Returns the user-facing text of the server's `fieldCode`. */
export function translateFieldError(fieldCode: string): string {
  return i18next.t(`errors.fields.${fieldCode}`, {
    defaultValue: i18next.t('errors.fields.invalid'),
  });
}
