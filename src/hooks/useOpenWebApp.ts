import { useActiveAccount } from '../api/ActiveAccountContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that opens the active account's plan page in the system browser. */
export function useOpenWebApp(): () => void {
  const { links } = useServices();
  const { webAppUrl } = useActiveAccount();
  const { showErrorToast } = useToast();

  return () => {
    links.openInBrowser(webAppUrl).catch(showErrorToast);
  };
}
