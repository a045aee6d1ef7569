import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ApiError } from '../../../api/ApiError';
import { setServerFieldErrors } from '../../../api/fieldErrors';
import { useToast } from '../../../context/ToastContext';
import {
  INVOICE_FIELD_NAMES,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';
import { createInvoiceSchema, type ServerValidation } from './invoiceSchema';

/** The values and errors of an invoice's fields. `fieldErrors` are those of `savedValues`. */
export function useInvoiceFields(
  savedValues: InvoiceFormValues,
  fieldErrors: ApiError['fields'],
  scrollToField: (name: InvoiceFieldName) => void,
) {
  const { showErrorToast } = useToast();
  const refusals = useRef<ServerValidation[]>([]);
  const schema = createInvoiceSchema(() => [
    { values: savedValues, fieldErrors },
    ...refusals.current,
  ]);
  const form = useForm<InvoiceFormValues>({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    shouldFocusError: false,
    // Text recognition or another member can change the invoice. That updates unedited fields only.
    values: savedValues,
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });

  // An error can depend on another field, so each change validates the invalid fields again.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => form.trigger(listInvalidNames(form)),
      }),
    [form],
  );

  function showFirstError() {
    const [name] = listInvalidNames(form);
    if (name) {
      form.setFocus(name);
      scrollToField(name);
    }
  }

  function resetForm(values = savedValues) {
    form.reset(values, {
      keepDirtyValues: false,
      keepErrors: false,
      keepIsSubmitted: false,
    });
  }

  async function validateAllFields() {
    const isValid = await form.trigger();
    showFirstError();
    return isValid;
  }

  /** Shows why the server refused `values`: on their fields, or else in a toast. */
  function showRefusal(error: ApiError, values: InvoiceFormValues) {
    if (setServerFieldErrors(error, form)) {
      refusals.current.push({ values, fieldErrors: error.fields });
      showFirstError();
    } else {
      showErrorToast(error);
    }
  }

  return { form, resetForm, showFirstError, showRefusal, validateAllFields };
}

function listInvalidNames(form: UseFormReturn<InvoiceFormValues>) {
  return INVOICE_FIELD_NAMES.filter(name => form.getFieldState(name).invalid);
}
