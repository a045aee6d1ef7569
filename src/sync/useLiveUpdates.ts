import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInForeground } from '../api/useIsInForeground';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { connectLiveUpdates } from './liveUpdates';

/** Holds the socket open while the app is signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (token && isOnline && isInForeground) {
      return connectLiveUpdates(apiUrl, token, queryClient);
    }
  }, [apiUrl, token, queryClient, isOnline, isInForeground]);
}
