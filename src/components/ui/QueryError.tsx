import { useTranslation } from 'react-i18next';

import { isAccessError, type ApiError } from '../../api/ApiError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from './Button';
import type { IllustrationBadge } from './Illustration';
import { StateMessage } from './StateMessage';

const BADGES = {
  offline: { icon: 'cloud-offline-outline', tone: 'danger' },
  timeout: { icon: 'time-outline', tone: 'warning' },
  forbidden: { icon: 'lock-closed', tone: 'warning' },
  notFound: { icon: 'help', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'danger' },
} as const satisfies Record<string, IllustrationBadge>;

interface QueryErrorProps {
  error: ApiError;
  onRetry: () => void;
}

/** Explains why content could not be loaded. */
export function QueryError({ error, onRetry }: QueryErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const kind = classifyError(error);

  return (
    <StateMessage
      badge={BADGES[kind]}
      title={t(`ui.errorTitles.${kind}`)}
      body={
        kind === 'forbidden'
          ? getErrorMessage(error)
          : t(`ui.errorBodies.${kind}`)
      }
    >
      {!isAccessError(error) && (
        <Button
          icon="refresh-outline"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      )}
    </StateMessage>
  );
}

function classifyError(error: ApiError): keyof typeof BADGES {
  if (error.code === 'offline' || error.code === 'timeout') {
    return error.code;
  }
  if (error.status === 403) {
    return 'forbidden';
  }
  return error.status === 404 ? 'notFound' : 'failed';
}
