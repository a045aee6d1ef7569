import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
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
import { languageSelected } from '../store/preferencesSlice';
import {
  queueRevocation,
  useQueuedRevocations,
} from '../sync/sessionRevocations';

interface SessionProviderProps {
  children: ReactNode;
}

/**
 * Renders `children` once the stored session has been read from the keychain. Throws if that read
 * fails, because a signed-out start would erase the cached documents.
 */
export function SessionProvider({ children }: SessionProviderProps) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [session, setSession] = useState<Session | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadSession(services)
      .then(setSession, setLoadError)
      .finally(() => setIsLoaded(true));
  }, [services]);

  useQueuedRevocations(session);

  const value = useMemo<SessionContextValue>(() => {
    function endSession() {
      setSession(null);
      deleteSession(services).catch(services.crashReporter.recordError);
    }

    return {
      session,
      async startSession({ token, userId, language }, accountId) {
        await saveSession(services, { token, userId });
        dispatch(languageSelected(language));
        dispatch(accountSelected(accountId ?? null));
        setSession({ token, userId });
      },
      endSession,
      signOut() {
        if (session) {
          queueRevocation(services.keyValueStore, session.token);
        }
        services.files
          .deletePath('shared')
          .catch(services.crashReporter.recordError);
        endSession();
      },
    };
  }, [session, services, dispatch]);

  if (loadError) {
    throw loadError;
  }
  return isLoaded && <SessionContext value={value}>{children}</SessionContext>;
}
