import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorAlert } from '../ui/ErrorAlert';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  submission: FormSubmission;
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({
  submission,
  ...buttonProps
}: SubmitButtonProps) {
  return (
    <>
      <ErrorAlert error={submission.error} />
      <Button
        isPending={submission.isSubmitting}
        onPress={submission.submitForm}
        {...buttonProps}
      />
    </>
  );
}
