import { useActiveAccount } from '../../api/ActiveAccountContext';

export function useCanManageBanks(): boolean {
  return useActiveAccount().permissions.includes('manage_bank_accounts');
}
