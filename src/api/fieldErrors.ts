import {
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from './ApiError';
import { translateFieldError } from './errorMessages';

/**
 * Shows the field errors of `error` on the fields of `form` that have the same name, and focuses
 * the first. Returns false if none matched, so that the caller shows the error elsewhere.
 */
export function setServerFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const values = form.getValues();
  const matches = Object.entries(error.fields).filter(
    ([name]) => get(values, name) !== undefined,
  );
  matches.forEach(([name, fieldCode], index) =>
    form.setError(
      name as FieldPath<Values>,
      { type: 'server', message: translateFieldError(fieldCode) },
      { shouldFocus: index === 0 },
    ),
  );
  return matches.length > 0;
}
