import { useMutation, useQuery } from '@tanstack/react-query';
import { useCacheAccount } from './accounts';
import { useApi } from './ApiContext';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Invitation = Schemas['Invitation'];

export function useInvitation(token: string) {
  const api = useApi();

  return useQuery({
    queryKey: ['invitation', token],
    queryFn: ({ signal }) =>
      api.post('/invitations/preview', { body: { token }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Creates a login for an invitee who has none. */
export function useJoinWithNewLogin() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['InvitationJoin']) =>
      sendWithClientId(clientId =>
        api.post('/invitations/join', { body: { ...body, clientId } }),
      ),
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
