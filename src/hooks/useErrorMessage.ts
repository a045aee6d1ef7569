import { useTranslation } from 'react-i18next';
import { translateError } from '../api/errorMessages';

/** Returns `translateError`, and re-renders the calling component when the language changes. */
export function useErrorMessage(): (error: unknown) => string {
  useTranslation();
  return translateError;
}
