import { useTranslation } from 'react-i18next';

import { useBanks } from '../../../api/bankAccounts';
import { Button } from '../../../components/ui/Button';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';

interface EbankingButtonProps {
  bankId: string;
}

/** Opens the bank's e-banking. It is omitted if the server has no address for that. */
export function EbankingButton({ bankId }: EbankingButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showErrorToast } = useToast();
  const url = useBanks().data?.find(bank => bank.id === bankId)?.eBankingUrl;

  return url ? (
    <Button
      icon="open-outline"
      label={t('invoices.settlement.openEBanking')}
      onPress={() => links.openInBrowser(url).catch(showErrorToast)}
    />
  ) : null;
}
