import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { translateFieldError } from '../../../api/errorMessages';
import { setServerFieldErrors } from '../../../api/fieldErrors';
import { useEditInvoice } from '../../../api/invoiceMutations';
import type { InvoiceDetail } from '../../../api/invoices';
import { useToast } from '../../../context/ToastContext';
import {
  toFormValues,
  toInvoiceEdit,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';
import { createInvoiceSchema, INVOICE_FIELD_NAMES } from './invoiceSchema';

type SaveHandler = (savedDetail: InvoiceDetail) => void;

export function useInvoiceForm(detail: InvoiceDetail) {
  const { invoice } = detail;
  const { showErrorToast } = useToast();
  const edit = useEditInvoice(invoice.id);
  const form = useForm<InvoiceFormValues>({
    mode: 'onTouched',
    resolver: zodResolver(createInvoiceSchema(detail)),
    // Text recognition or another member can change the invoice. That updates unedited fields only.
    values: toFormValues(invoice),
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });

  /** Saves the form, then calls `onValid` unless the server reports an error in `validatedNames`. */
  function saveForm(validatedNames: InvoiceFieldName[], onValid: SaveHandler) {
    edit.mutate(toInvoiceEdit(form.getValues(), invoice.version), {
      onSuccess: savedDetail => {
        form.reset(toFormValues(savedDetail.invoice), {
          keepDirtyValues: false,
        });
        const errors = validatedNames.flatMap(name => {
          const errorCode = savedDetail.fieldErrors[name];
          return errorCode
            ? [{ name, message: translateFieldError(errorCode) }]
            : [];
        });
        errors.forEach(({ name, message }, index) =>
          form.setError(name, { message }, { shouldFocus: index === 0 }),
        );
        if (errors.length === 0) {
          onValid(savedDetail);
        }
      },
      onError: error => {
        if (!setServerFieldErrors(error, form)) {
          showErrorToast(error);
        }
      },
    });
  }

  /** Requires only the edited fields to be valid, since an unpaid invoice may be incomplete. */
  async function saveChanges(onSaved: SaveHandler) {
    const savedValues = toFormValues(invoice);
    const editedNames = INVOICE_FIELD_NAMES.filter(
      name => form.getValues(name) !== savedValues[name],
    );
    if (
      editedNames.length === 0 ||
      (await form.trigger(editedNames, { shouldFocus: true }))
    ) {
      saveForm(editedNames, onSaved);
    }
  }

  function saveForPayment(onPayable: SaveHandler) {
    return form.handleSubmit(() => saveForm(INVOICE_FIELD_NAMES, onPayable))();
  }

  return { form, saveChanges, saveForPayment, isSaving: edit.isPending };
}
