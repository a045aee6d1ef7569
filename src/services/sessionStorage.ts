import type { DeviceServices } from './types';

const TOKEN_KEY = 'session.token';
const USER_ID_KEY = 'session.userId';

export interface Session {
  token: string;
  userId: string;
}

type Stores = Pick<DeviceServices, 'secureStore' | 'keyValueStore'>;

/**
 * Returns the stored session, or null. The iOS keychain outlives an uninstall and the key-value
 * store does not, so a reinstalled app finds no user id and starts signed out.
 */
export async function loadSession({
  secureStore,
  keyValueStore,
}: Stores): Promise<Session | null> {
  const userId = keyValueStore.getItem(USER_ID_KEY);
  const token = await secureStore.getItem(TOKEN_KEY);
  return token && userId ? { token, userId } : null;
}

export async function saveSession(
  { secureStore, keyValueStore }: Stores,
  session: Session,
): Promise<void> {
  await secureStore.setItem(TOKEN_KEY, session.token);
  keyValueStore.setItem(USER_ID_KEY, session.userId);
}

export async function deleteSession({
  secureStore,
  keyValueStore,
}: Stores): Promise<void> {
  keyValueStore.removeItem(USER_ID_KEY);
  await secureStore.removeItem(TOKEN_KEY);
}
