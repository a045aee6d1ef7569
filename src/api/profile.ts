import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { restartQueries } from './pendingRequests';
import { PROFILE_KEY, UPCOMING_DATES_KEY } from './queryKeys';
import { useRefetchSessions } from './sessions';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Profile = Schemas['Profile'];

type NotificationChange = Schemas['NotificationChange'];

const NOTIFICATION_MUTATION_KEY = ['notifications'];

export function useCacheProfile() {
  const queryClient = useQueryClient();

  return async (profile: Profile) => {
    await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
    queryClient.setQueryData(PROFILE_KEY, profile);
  };
}

export function useProfile() {
  const api = useApi();

  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
}

export function useUpdateProfile() {
  const api = useApi();

  return useMutation({
    mutationFn: (body: Schemas['ProfileChange']) => api.patch('/me', { body }),
    onSuccess: useCacheProfile(),
  });
}

export function useUpdateNotifications(onError: (error: unknown) => void) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: NOTIFICATION_MUTATION_KEY,
    // Changes run in sequence, so that the last response contains all of them.
    scope: { id: 'notifications' },
    mutationFn: (body: NotificationChange) =>
      api.patch('/me/notifications', { body }),
    onSuccess: useCacheProfile(),
    onError,
    onSettled() {
      restartQueries(queryClient, UPCOMING_DATES_KEY);
    },
  });
}

/** Returns the merged notification changes that the server has not yet confirmed. */
export function usePendingNotificationChange(): NotificationChange {
  const changes = useMutationState({
    filters: { mutationKey: NOTIFICATION_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return Object.assign({}, ...changes);
}

export function useChangePassword() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['PasswordChange']) =>
      sendWithClientId(clientId =>
        api.put('/me/password', { body: { ...body, clientId } }),
      ),
    onSuccess: useRefetchSessions(),
  });
}
