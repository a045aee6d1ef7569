import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { InlineAlert } from '../ui/InlineAlert';

/** The error state of one section, on a screen whose other sections still work. */
export function RetryAlert({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <InlineAlert
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
