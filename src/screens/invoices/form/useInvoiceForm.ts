import { useEditInvoice } from '../../../api/invoiceMutations';
import type { Invoice, InvoiceDetail } from '../../../api/invoices';
import {
  INVOICE_FIELD_NAMES,
  listChangedNames,
  toChangedDetails,
  toFormValues,
  type InvoiceFieldName,
} from './invoiceFormValues';
import { useInvoiceFields } from './useInvoiceFields';

export function useInvoiceForm(
  { invoice, fieldErrors }: InvoiceDetail,
  scrollToField: (name: InvoiceFieldName) => void,
) {
  const edit = useEditInvoice(invoice.id);
  const savedValues = toFormValues(invoice);
  const { form, resetForm, showFirstError, showRefusal, validateAllFields } =
    useInvoiceFields(savedValues, fieldErrors, scrollToField);

  function showFirstFieldToCheck({ fieldsToCheck }: Invoice) {
    const firstName = INVOICE_FIELD_NAMES.find(name =>
      fieldsToCheck.includes(name),
    );
    if (firstName) {
      scrollToField(firstName);
    }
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
      onError: error => showRefusal(error, values),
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
