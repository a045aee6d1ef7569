import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useCacheAccount } from './accounts';
import { useApi } from './ApiContext';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Invitation = Schemas['Invitation'];

const INVITATION_KEY = ['invitation'];

export function useInvitation(token: string) {
  const api = useApi();

  return useQuery({
    queryKey: [...INVITATION_KEY, token],
    queryFn: ({ signal }) =>
      api.post('/invitations/preview', { body: { token }, signal }),
    // After a join whose response was lost, a refetch would replace the form that can repeat it.
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Creates a login for an invitee who has none. */
export function useJoinWithNewLogin() {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['InvitationJoin']) =>
      sendWithClientId(clientId =>
        api.post('/invitations/join', { body: { ...body, clientId } }),
      ),
    onError: async ({ status }) => {
      if (status === HttpStatusCode.Conflict) {
        await queryClient.invalidateQueries({ queryKey: INVITATION_KEY });
      }
    },
  });
}

/** Adds the signed-in user to the inviting account. */
export function useAcceptInvitation() {
  const api = useApi();

  return useMutation({
    mutationFn: (token: string) =>
      api.post('/invitations/accept', { body: { token } }),
    onSuccess: useCacheAccount(),
  });
}
