import { useErrorMessage } from '../../hooks/useErrorMessage';
import { InlineAlert } from './InlineAlert';

interface ErrorAlertProps {
  error: unknown;
}

/** Shows `error` itself if it is a string, nothing if it is nullish, and otherwise its translated message. */
export function ErrorAlert({ error }: ErrorAlertProps) {
  const getErrorMessage = useErrorMessage();

  return error ? (
    <InlineAlert
      tone="danger"
      message={typeof error === 'string' ? error : getErrorMessage(error)}
    />
  ) : null;
}
