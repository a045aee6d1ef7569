import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { AppBar } from './ui/AppBar';
import { Button } from './ui/Button';
import { Screen } from './ui/Screen';
import { ScrollContent } from './ui/ScrollContent';
import { StateMessage } from './ui/StateMessage';

interface ScreenBoundaryProps {
  canGoBack?: boolean;
  children: ReactNode;
}

/** Reports a render error in `children` and replaces them with a screen that offers a retry. */
export function ScreenBoundary({
  canGoBack = false,
  children,
}: ScreenBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  // A screen that fails on cached data never mounts, so it would never refetch that data.
  function removeUnusedQueries() {
    if (onlineManager.isOnline()) {
      queryClient.removeQueries({ type: 'inactive' });
    }
  }

  function renderFallback({ resetErrorBoundary }: FallbackProps) {
    return (
      <Screen>
        <AppBar variant="plain" backIcon={canGoBack ? 'back' : 'none'} />
        <ScrollContent>
          <StateMessage
            illustration="documents"
            badge={{ icon: 'alert', tone: 'danger' }}
            title={t('common.screenError.title')}
            body={t('common.screenError.body')}
          >
            <Button
              label={t('common.tryAgain')}
              icon="refresh"
              onPress={() => resetErrorBoundary()}
            />
          </StateMessage>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <ErrorBoundary
      fallbackRender={renderFallback}
      onReset={removeUnusedQueries}
      onError={error => crashReporter.recordError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
