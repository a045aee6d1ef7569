import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/ApiError';
import { setServerFieldErrors } from '../api/fieldErrors';
import { useServices } from '../context/ServicesContext';

/**
 * Validates `form` and passes its values to `onSubmit`. If `onSubmit` rejects, the server's field
 * errors appear on their fields, and any other failure is returned as `error`.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const { crashReporter } = useServices();
  const [error, setError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (submitError) {
      if (!(submitError instanceof ApiError)) {
        crashReporter.recordError(submitError);
      }
      if (!setServerFieldErrors(submitError, form)) {
        setError(submitError);
      }
    }
  }

  function submitForm() {
    // The keyboard's return key still works while the submit button is disabled.
    if (!isSubmitting) {
      setError(null);
      form.handleSubmit(submitValues)();
    }
  }

  return { submitForm, isSubmitting, error, clearError: () => setError(null) };
}

export type FormSubmission = ReturnType<typeof useFormSubmission>;
