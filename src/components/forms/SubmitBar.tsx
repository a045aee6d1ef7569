import type { FormSubmission } from '../../hooks/useFormSubmission';
import { maxFontScales } from '../../theme/tokens';
import { ActionBar } from '../ui/ActionBar';
import { AppText } from '../ui/AppText';
import { SubmitButton } from './SubmitButton';

interface SubmitBarProps {
  label: string;
  /** Describes the effect of the submission. */
  note: string;
  disabled?: boolean;
  submission: FormSubmission;
}

/** The footer of a full-screen form. */
export function SubmitBar({ note, ...buttonProps }: SubmitBarProps) {
  return (
    <ActionBar>
      {!buttonProps.submission.error && (
        <AppText
          variant="caption"
          color="tertiary"
          align="center"
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {note}
        </AppText>
      )}
      <SubmitButton {...buttonProps} />
    </ActionBar>
  );
}
