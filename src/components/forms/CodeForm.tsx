import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { Card } from '../ui/Card';
import { CODE_LENGTH } from './fieldSchemas';
import { FormCodeField } from './FormFields';
import { SubmitButton } from './SubmitButton';

interface CodeFormProps {
  autoFocus?: boolean;
  onSubmit: (code: string) => Promise<unknown>;
  /** The control that requests a new code. */
  children: ReactNode;
}

/** A form card for a six-digit code, which it submits on the last digit. */
export function CodeForm({ autoFocus, onSubmit, children }: CodeFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmission(form, async ({ code }) => {
    try {
      await onSubmit(code);
    } catch (error) {
      if (hasErrorCode(error, 'wrong_code')) {
        form.setValue('code', '');
      }
      throw error;
    }
  });

  return (
    <Card variant="form">
      <FormCodeField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        autoFocus={autoFocus}
        onComplete={submission.submitForm}
      />
      <SubmitButton
        label={t('common.confirm')}
        disabled={form.watch('code').length < CODE_LENGTH}
        submission={submission}
      />
      {children}
    </Card>
  );
}
