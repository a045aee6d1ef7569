import { useMutation } from '@tanstack/react-query';
import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidator } from './invalidation';
import { type Profile, useCacheProfile } from './profile';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

/** The name and the e-mail address also appear in the accounts and their member lists. */
function useCacheIdentity() {
  const accountId = useOptionalActiveAccountId();
  const invalidateAfterEvents = useInvalidator();
  const cacheProfile = useCacheProfile();

  return async (profile: Profile) => {
    if (accountId) {
      await invalidateAfterEvents(accountId, [{ type: 'member_changed' }]);
    }
    await cacheProfile(profile);
  };
}

export function useChangeName() {
  const api = useApi();

  return useMutation({
    mutationFn: (name: string) => api.patch('/me', { body: { name } }),
    onSuccess: useCacheIdentity(),
  });
}

export function useStartEmailChange() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['Credentials']) =>
      sendWithClientId(clientId =>
        api.post('/me/email', { body: { ...body, clientId } }),
      ),
  });
}

export function useConfirmEmailChange() {
  const api = useApi();

  return useMutation({
    mutationFn: (body: Schemas['CodeConfirmation']) =>
      api.post('/me/email/confirm', { body }),
    onSuccess: useCacheIdentity(),
  });
}

export function useStopRecovery() {
  const api = useApi();

  return useMutation({
    mutationFn: () => api.delete('/me/recovery'),
    onSuccess: useCacheProfile(),
  });
}
