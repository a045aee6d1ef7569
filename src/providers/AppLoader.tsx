import i18next from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { LaunchError } from '../components/LaunchError';
import { initializeI18n } from '../i18n/initializeI18n';
import { selectLanguage } from '../i18n/languages';
import type { CrashReporter, DeviceServices, Locale } from '../services/types';

interface ServicesLoaderProps {
  /** Is called again for each retry. */
  loadServices(): Promise<DeviceServices>;
  children(services: DeviceServices): ReactNode;
}

interface AppLoaderProps extends ServicesLoaderProps {
  crashReporter: CrashReporter;
  locale: Locale;
}

/** Renders `children` once the services exist. Handles every error that no `ScreenBoundary` catches. */
export function AppLoader({
  crashReporter,
  locale,
  ...loaderProps
}: AppLoaderProps) {
  function renderFallback(onRetry: () => void) {
    if (!i18next.isInitialized) {
      initializeI18n(selectLanguage(locale.getPreferredLanguages()));
    }
    return <LaunchError onRetry={onRetry} />;
  }

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        renderFallback(resetErrorBoundary)
      }
      onError={error => crashReporter.recordError(error)}
    >
      <ServicesLoader {...loaderProps} />
    </ErrorBoundary>
  );
}

function ServicesLoader({ loadServices, children }: ServicesLoaderProps) {
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<DeviceServices>();

  useEffect(() => {
    loadServices().then(setServices, showBoundary);
  }, [loadServices, showBoundary]);

  return services && children(services);
}
