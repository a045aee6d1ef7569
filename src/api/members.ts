import { useMutation, useQuery } from '@tanstack/react-query';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type Member = Schemas['Member'];

export type AssignableRole = Schemas['NewInvitation']['role'];
export type MemberAccess = Member['access'];

/** Lists the active members and, for a user who manages members, the open invitations. */
export function useMembers() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'members'),
    queryFn: async ({ signal }) =>
      (await api.get('/members', { accountId, signal })).items,
  });
}

function useMemberMutation<Variables>(
  sendRequest: (accountId: string, variables: Variables) => Promise<unknown>,
) {
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(accountId, variables),
    onSuccess: () => invalidateAfterEvent('member_changed'),
  });
}

export function useInviteMember() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMemberMutation<Schemas['NewInvitation']>((accountId, body) =>
    sendWithClientId(clientId =>
      api.post('/members', { accountId, body: { ...body, clientId } }),
    ),
  );
}

export function useUpdateMember(memberId: string) {
  const api = useApi();

  return useMemberMutation<Schemas['MemberChange']>((accountId, body) =>
    api.patch('/members/{member_id}', {
      accountId,
      path: { member_id: memberId },
      body,
    }),
  );
}

export function useResendInvitation(memberId: string) {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMemberMutation<void>(accountId =>
    sendWithClientId(clientId =>
      api.post('/members/{member_id}/resend-invitation', {
        accountId,
        path: { member_id: memberId },
        body: { clientId },
      }),
    ),
  );
}

export function useRevokeMember(memberId: string) {
  const api = useApi();

  return useMemberMutation<void>(accountId =>
    api.delete('/members/{member_id}', {
      accountId,
      path: { member_id: memberId },
    }),
  );
}
