import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { restartQueries } from './pendingRequests';
import { SESSIONS_KEY } from './queryKeys';
import type { Schemas } from './types';

export type DeviceSession = Schemas['DeviceSession'];

export function useSessions() {
  const api = useApi();

  return useQuery({
    queryKey: SESSIONS_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/me/sessions', { signal })).items,
    // No event reports a sign-in on another device.
    staleTime: 0,
  });
}

export function useRefetchSessions() {
  const queryClient = useQueryClient();

  return () => restartQueries(queryClient, SESSIONS_KEY);
}

export function useRevokeSession(sessionId: string) {
  const api = useApi();

  return useMutation({
    mutationFn: () =>
      api.delete('/me/sessions/{session_id}', {
        path: { session_id: sessionId },
      }),
    onSuccess: useRefetchSessions(),
  });
}

export function useRevokeOtherSessions() {
  const api = useApi();

  return useMutation({
    mutationFn: () => api.delete('/me/sessions'),
    onSuccess: useRefetchSessions(),
  });
}
