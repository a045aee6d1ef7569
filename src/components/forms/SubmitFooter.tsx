import type { ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button, type ButtonProps } from '../ui/Button';
import { SheetFooter } from '../ui/SheetFooter';

interface SubmitFooterProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  submission: FormSubmission;
  /** Further buttons, below the submit button. */
  children?: ReactNode;
}

/** The footer of a form in a sheet. */
export function SubmitFooter({
  submission,
  children,
  ...buttonProps
}: SubmitFooterProps) {
  return (
    <SheetFooter error={submission.error}>
      <Button
        isPending={submission.isSubmitting}
        onPress={submission.submitForm}
        {...buttonProps}
      />
      {children}
    </SheetFooter>
  );
}
