import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useLanguage } from './useLanguage';

export type OperatorPage =
  'help' | 'terms' | 'privacy' | 'store/ios' | 'store/android';

/** Returns a function that opens one of the operator's pages, to which the server redirects. */
export function useOpenOperatorPage(): (page: OperatorPage) => void {
  const { apiUrl, links } = useServices();
  const language = useLanguage();
  const { showErrorToast } = useToast();

  return page => {
    links
      .openInBrowser(`${apiUrl}/web/${page}?language=${language}`)
      .catch(showErrorToast);
  };
}
