import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { InlineAlert } from './InlineAlert';

interface RetryAlertProps {
  error: unknown;
  onRetry: () => void;
}

/** The error state of one section, on a screen whose other sections still work. */
export function RetryAlert({ error, onRetry }: RetryAlertProps) {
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
