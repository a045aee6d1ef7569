import { QueryClientProvider } from '@tanstack/react-query';
import {
  type Persister,
  PersistQueryClientProvider,
} from '@tanstack/react-query-persist-client';
import i18next from 'i18next';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ApiContext } from '../api/ApiContext';
import type { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { ACCOUNTS_KEY } from '../api/queryKeys';
import {
  createPersistOptions,
  createQueryPersister,
} from '../api/queryPersistence';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { UpdateRequiredScreen } from '../screens/update/UpdateRequiredScreen';
import { eraseOfflineFiles } from '../services/offlineFiles';
import {
  type ConnectionMonitor,
  createConnectionMonitor,
} from '../sync/connectionMonitor';
import { useForegroundRefetch } from '../sync/useForegroundRefetch';

interface ApiProviderProps {
  children: ReactNode;
}

/** Gives each session its own HTTP client and query cache, and erases the caches when it ends. */
export function ApiProvider({ children }: ApiProviderProps) {
  const services = useServices();
  const { session } = useSession();
  const [monitor] = useState(() => createConnectionMonitor(services));
  const [persister] = useState(() =>
    createQueryPersister(services.keyValueStore),
  );

  useForegroundRefetch();
  // A layout effect publishes the online state before the first queries start.
  useLayoutEffect(() => monitor.startMonitoring(), [monitor]);

  // This also runs on a signed-out start, which completes an interrupted sign-out.
  useEffect(() => {
    if (!session) {
      persister.removeClient();
      eraseOfflineFiles(services).catch(services.crashReporter.recordError);
    }
  }, [session, persister, services]);

  return (
    <SessionClients
      key={session?.token}
      monitor={monitor}
      persister={persister}
    >
      {children}
    </SessionClients>
  );
}

interface SessionClientsProps {
  monitor: ConnectionMonitor;
  persister: Persister;
  children: ReactNode;
}

function SessionClients({ monitor, persister, children }: SessionClientsProps) {
  const { apiUrl, deviceName } = useServices();
  const { session, endSession } = useSession();
  const { showInfoToast } = useToast();
  const isMounted = useRef(false);
  const [isUpdateRequired, setIsUpdateRequired] = useState(false);
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient({
      baseUrl: apiUrl,
      token: session?.token ?? null,
      deviceName,
      onError: handleError,
      onSuccess: monitor.reportSuccess,
      confirmNetwork: monitor.confirmNetwork,
    }),
  );

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function handleError(error: ApiError) {
    monitor.reportError(error);
    if (error.code === 'app_update_required') {
      setIsUpdateRequired(true);
    }
    // A late response to an ended session must not end the next one.
    if (!session || !isMounted.current) {
      return;
    }
    if (error.status === 401) {
      endSession();
      showInfoToast(i18next.t('auth.sessionEnded'));
    } else if (error.status === 403 || error.code === 'account_not_found') {
      // The cached membership or plan allowed this request, so it is out of date.
      queryClient.invalidateQueries(
        { queryKey: ACCOUNTS_KEY },
        { cancelRefetch: false },
      );
    }
  }

  // Unmounting `children` stops their requests. The session, the uploads and the drafts stay stored.
  const content = isUpdateRequired ? (
    <UpdateRequiredScreen onRetry={() => setIsUpdateRequired(false)} />
  ) : (
    <ApiContext value={api}>{children}</ApiContext>
  );

  if (!session) {
    return (
      <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
    );
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(persister, session.userId)}
    >
      {content}
    </PersistQueryClientProvider>
  );
}
