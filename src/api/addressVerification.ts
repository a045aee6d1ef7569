import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { type Profile, useCacheProfile } from './profile';
import { ACCOUNTS_KEY } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type PostalAddress = Schemas['PostalAddress'];

/** The verification state is part of both the profile and the private account. */
function useCacheVerificationState() {
  const queryClient = useQueryClient();
  const cacheProfile = useCacheProfile();

  return async (profile: Profile) => {
    await queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY });
    await cacheProfile(profile);
  };
}

export function useVerifyAddress() {
  const api = useApi();

  return useMutation({
    mutationFn: (code: string) =>
      api.post('/me/address/verification', { body: { code } }),
    onSuccess: useCacheVerificationState(),
  });
}

export function useChangeAddress() {
  const api = useApi();

  return useMutation({
    mutationFn: (body: PostalAddress) => api.put('/me/address', { body }),
    onSuccess: useCacheVerificationState(),
  });
}

export function useRequestLetter() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: () =>
      sendWithClientId(clientId =>
        api.post('/me/address/letter', { body: { clientId } }),
      ),
    onSuccess: useCacheProfile(),
  });
}
