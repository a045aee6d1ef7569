import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useApi } from '../api/ApiContext';
import { createInvalidator, InvalidatorContext } from '../api/invalidation';
import { useIsInForeground } from '../api/useIsInForeground';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { connectLiveUpdates } from '../sync/liveUpdates';

interface LiveUpdatesProviderProps {
  children: ReactNode;
}

/**
 * Provides the session's invalidator, and passes it the server's events while the app is signed
 * in, online and in the foreground.
 */
export function LiveUpdatesProvider({ children }: LiveUpdatesProviderProps) {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [invalidate] = useState(() => createInvalidator(queryClient, api));

  useEffect(() => {
    if (token && isOnline && isInForeground) {
      return connectLiveUpdates({
        apiUrl,
        token,
        api,
        queryClient,
        invalidate,
      });
    }
  }, [apiUrl, token, api, queryClient, invalidate, isOnline, isInForeground]);

  return <InvalidatorContext value={invalidate}>{children}</InvalidatorContext>;
}
