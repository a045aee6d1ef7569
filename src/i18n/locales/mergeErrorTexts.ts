import type accountErrors from './en/accountErrors.json';
import type documentErrors from './en/documentErrors.json';
import type paymentErrors from './en/paymentErrors.json';
import type uploadErrors from './en/uploadErrors.json';

/** Merges the error texts of all areas, so that a server code alone selects its text. */
export function mergeErrorTexts(
  account: typeof accountErrors,
  document: typeof documentErrors,
  payment: typeof paymentErrors,
  upload: typeof uploadErrors,
) {
  return {
    codes: {
      ...account.codes,
      ...document.codes,
      ...payment.codes,
      ...upload.codes,
    },
    fields: {
      ...account.fields,
      ...document.fields,
      ...payment.fields,
      ...upload.fields,
    },
  };
}
