import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  SessionContext,
  type SessionContextValue,
} from '../context/SessionContext';
import {
  deleteSession,
  loadSession,
  saveSession,
  type Session,
} from '../services/sessionStorage';
import { accountSelected } from '../store/activeAccountSlice';
import { useAppDispatch } from '../store/hooks';
import { useServices } from '../context/ServicesContext';

interface SessionProviderProps {
  children: ReactNode;
}

/** Renders `children` once the stored session has been read from the keychain. */
export function SessionProvider({ children }: SessionProviderProps) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [session, setSession] = useState<Session | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadSession(services)
      .then(setSession, services.crashReporter.recordError)
      .finally(() => setIsLoaded(true));
  }, [services]);

  const value = useMemo<SessionContextValue>(
    () => ({
      session,
      async startSession({ token, userId }, accountId) {
        await saveSession(services, { token, userId });
        dispatch(accountSelected(accountId ?? null));
        setSession({ token, userId });
      },
      endSession() {
        setSession(null);
        deleteSession(services).catch(services.crashReporter.recordError);
      },
    }),
    [session, services, dispatch],
  );

  return isLoaded && <SessionContext value={value}>{children}</SessionContext>;
}
