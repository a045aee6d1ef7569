import axios from 'axios';
import { useActiveAccount } from '../api/ActiveAccountContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useLanguage } from './useLanguage';

/** Returns a function that opens the active account's plan page in the system browser. */
export function useOpenWebApp(): () => void {
  const { links } = useServices();
  const { webAppUrl } = useActiveAccount();
  const language = useLanguage();
  const { showErrorToast } = useToast();

  return () => {
    const url = axios.getUri({ url: webAppUrl, params: { language } });
    links.openInBrowser(url).catch(showErrorToast);
  };
}
