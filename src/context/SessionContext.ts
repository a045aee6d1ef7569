import { createContext, useContext } from 'react';
import type { Session } from '../services/sessionStorage';

export interface SessionContextValue {
  session: Session | null;
  /** Signs the user in. Without `accountId`, the Account Picker opens. */
  startSession(session: Session, accountId?: string): Promise<void>;
  endSession(): void;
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
