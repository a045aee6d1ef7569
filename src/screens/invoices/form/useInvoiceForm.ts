import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { setServerFieldErrors } from '../../../api/fieldErrors';
import { useEditInvoice } from '../../../api/invoiceMutations';
import type { Invoice, InvoiceDetail } from '../../../api/invoices';
import { useToast } from '../../../context/ToastContext';
import {
  INVOICE_FIELD_NAMES,
  listChangedNames,
  toChangedDetails,
  toFormValues,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';
import { createInvoiceSchema, type ServerValidation } from './invoiceSchema';

export function useInvoiceForm(
  { invoice, fieldErrors }: InvoiceDetail,
  scrollToField: (name: InvoiceFieldName) => void,
) {
  const { showErrorToast } = useToast();
  const edit = useEditInvoice(invoice.id);
  const savedValues = toFormValues(invoice);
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

  function showFirstFieldToCheck({ fieldsToCheck }: Invoice) {
    const firstName = INVOICE_FIELD_NAMES.find(name =>
      fieldsToCheck.includes(name),
    );
    if (firstName) {
      scrollToField(firstName);
    }
  }

  function resetForm(values = savedValues) {
    form.reset(values, {
      keepDirtyValues: false,
      keepErrors: false,
      keepIsSubmitted: false,
    });
  }

  function saveForm(mustBePayable: boolean, onSaved: () => void) {
    const values = form.getValues();
    const body = {
      ...toChangedDetails(values, savedValues),
      version: invoice.version,
      isChecked: true,
      mustBePayable,
    };
    edit.mutate(body, {
      onSuccess: savedDetail => {
        resetForm(toFormValues(savedDetail.invoice));
        showFirstFieldToCheck(savedDetail.invoice);
        onSaved();
      },
      onError: error => {
        if (setServerFieldErrors(error, form)) {
          refusals.current.push({ values, fieldErrors: error.fields });
          showFirstError();
        } else {
          showErrorToast(error);
        }
      },
    });
  }

  /** Requires only typed values to be valid, since an extracted one may be invalid or missing. */
  async function saveChanges(onSaved: () => void) {
    const values = form.getValues();
    const extractedValues = toFormValues(invoice.extractedValues);
    const typedNames = listChangedNames(values, savedValues).filter(
      name => values[name] !== extractedValues[name],
    );
    if (await form.trigger(typedNames)) {
      saveForm(false, onSaved);
    } else {
      showFirstError();
    }
  }

  async function validateAllFields() {
    const isValid = await form.trigger();
    showFirstError();
    return isValid;
  }

  async function saveForPayment(onPayable: () => void) {
    if (await validateAllFields()) {
      saveForm(true, onPayable);
    }
  }

  return {
    form,
    saveChanges,
    saveForPayment,
    validateAllFields,
    resetForm,
    isSaving: edit.isPending,
  };
}

function listInvalidNames(form: UseFormReturn<InvoiceFormValues>) {
  return INVOICE_FIELD_NAMES.filter(name => form.getFieldState(name).invalid);
}
