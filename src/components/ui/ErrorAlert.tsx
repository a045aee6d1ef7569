import { useErrorMessage } from '../../hooks/useErrorMessage';
import { InlineAlert } from './InlineAlert';

interface ErrorAlertProps {
  error: unknown;
}

/** Shows the translated message of a failed request, or nothing if `error` is null or undefined. */
export function ErrorAlert({ error }: ErrorAlertProps) {
  const getErrorMessage = useErrorMessage();

  return error ? (
    <InlineAlert tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
