import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that copies its argument and confirms it with a toast. */
export function useCopyToClipboard(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useToast();

  return text => {
    clipboard.copyText(text);
    showToast(t('common.copied'));
  };
}
