import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useApi } from './ApiContext';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

/** The server's record of an e-mailed code that it awaits. */
export type Challenge = Schemas['Challenge'];

export type ChallengePurpose = 'register' | 'sign-in';

export function useRegister() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['Registration']) =>
      sendWithClientId(clientId =>
        api.post('/auth/register', { body: { ...body, clientId } }),
      ),
  });
}

export function useSignIn() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (body: Schemas['Credentials']) =>
      sendWithClientId(clientId =>
        api.post('/auth/sign-in', { body: { ...body, clientId } }),
      ),
  });
}

export function useConfirmCode(purpose: ChallengePurpose) {
  const api = useApi();
  const sendWithClientId = useClientId();
  const { startSession } = useSession();

  return useMutation({
    mutationFn: (body: Schemas['CodeConfirmation']) =>
      sendWithClientId(clientId =>
        api.post(`/auth/${purpose}/confirm`, { body: { ...body, clientId } }),
      ),
    onSuccess: session => startSession(session),
  });
}

export function useResendCode() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (challengeId: string) =>
      sendWithClientId(clientId =>
        api.post('/auth/resend-code', { body: { challengeId, clientId } }),
      ),
  });
}

export function useRequestPasswordReset() {
  const api = useApi();
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (email: string) =>
      sendWithClientId(clientId =>
        api.post('/auth/password-reset', { body: { email, clientId } }),
      ),
  });
}

export function useConfirmPasswordReset() {
  const api = useApi();
  const sendWithClientId = useClientId();
  const { startSession } = useSession();

  return useMutation({
    mutationFn: (body: Schemas['PasswordResetConfirmation']) =>
      sendWithClientId(clientId =>
        api.post('/auth/password-reset/confirm', {
          body: { ...body, clientId },
        }),
      ),
    onSuccess: session => startSession(session),
  });
}
