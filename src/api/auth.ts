import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useApi } from './ApiContext';
import type { Schemas } from './types';

/** The server's record of an e-mailed code that it awaits. */
export type Challenge = Schemas['Challenge'];

export type ChallengePurpose = 'register' | 'sign-in';

export function useRegister() {
  const api = useApi();

  return useMutation({
    mutationFn: (body: Schemas['Registration']) =>
      api.post('/auth/register', { body }),
  });
}

export function useSignIn() {
  const api = useApi();

  return useMutation({
    mutationFn: (body: Schemas['Credentials']) =>
      api.post('/auth/sign-in', { body }),
  });
}

export function useConfirmCode(purpose: ChallengePurpose) {
  const api = useApi();
  const { startSession } = useSession();

  return useMutation({
    mutationFn: (body: Schemas['CodeConfirmation']) =>
      api.post(`/auth/${purpose}/confirm`, { body }),
    onSuccess: session => startSession(session),
  });
}

export function useResendCode() {
  const api = useApi();

  return useMutation({
    mutationFn: (challengeId: string) =>
      api.post('/auth/resend-code', { body: { challengeId } }),
  });
}

export function useRequestPasswordReset() {
  const api = useApi();

  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/password-reset', { body: { email } }),
  });
}

export function useConfirmPasswordReset() {
  const api = useApi();
  const { startSession } = useSession();

  return useMutation({
    mutationFn: (body: Schemas['PasswordResetConfirmation']) =>
      api.post('/auth/password-reset/confirm', { body }),
    onSuccess: session => startSession(session),
  });
}

export function useRevokeSession() {
  const api = useApi();

  return useMutation({ mutationFn: () => api.post('/auth/sign-out') });
}
