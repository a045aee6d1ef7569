import type { Account } from '../api/accounts';
import { useActiveAccount } from '../api/ActiveAccountContext';

export function useHasPermission(
  permission: Account['permissions'][number],
): boolean {
  return useActiveAccount().permissions.includes(permission);
}
