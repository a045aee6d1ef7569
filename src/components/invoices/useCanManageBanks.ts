import { useActiveAccount } from '../../context/ActiveAccountContext';

export function useCanManageBanks(): boolean {
  return useActiveAccount().permissions.includes('manage_bank_accounts');
}
