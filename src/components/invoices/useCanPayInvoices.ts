import { useActiveAccount } from '../../api/ActiveAccountContext';

export function useCanPayInvoices(): boolean {
  return useActiveAccount().permissions.includes('pay_invoices');
}
