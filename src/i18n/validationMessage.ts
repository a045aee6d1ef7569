import i18next from 'i18next';
import type { TranslationKey } from './types';

/** Returns zod error options that translate `key` at validation time, in the current language. */
export function createValidationMessage(
  key: TranslationKey,
  values: Record<string, string | number> = {},
) {
  return { error: (): string => i18next.t(key, values) };
}
