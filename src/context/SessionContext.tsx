import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  deleteSession,
  loadSession,
  saveSession,
  type Session,
} from '../api/sessionStorage';
import { accountSelected } from '../store/activeAccountSlice';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './ServicesContext';

interface SessionContextValue {
  session: Session | null;
  /** Signs the user in. Without `accountId`, the Account Picker opens. */
  startSession(session: Session, accountId?: string): Promise<void>;
  endSession(): void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders `children` once the stored session has been read from the keychain. */
export function SessionProvider({ children }: { children: ReactNode }) {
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

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) {
    throw new Error('useSession requires a SessionProvider ancestor');
  }
  return value;
}

export function useUserId(): string {
  const { session } = useSession();
  if (!session) {
    throw new Error('useUserId requires a signed-in user');
  }
  return session.userId;
}
