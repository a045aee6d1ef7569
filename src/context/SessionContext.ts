import { createContext, useContext } from 'react';
import type { Language } from '../i18n/languages';
import type { Session } from '../services/sessionStorage';

export interface SessionContextValue {
  session: Session | null;
  /** Signs the user in and applies their `language`. Without `accountId`, the Account Picker opens. */
  startSession(
    session: Session & { language: Language },
    accountId?: string,
  ): Promise<void>;
  /** Deletes the session from the phone, after the server has ended it. */
  endSession(): void;
  /** Deletes the session from the phone, and revokes it as soon as the server is reachable. */
  signOut(): void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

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
