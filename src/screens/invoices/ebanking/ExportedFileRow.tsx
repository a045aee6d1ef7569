import { useTranslation } from 'react-i18next';

import type { PaymentFile } from '../../../api/paymentFiles';
import { IconTile } from '../../../components/ui/IconTile';
import { OptionCard } from '../../../components/ui/OptionCard';
import { useToast } from '../../../context/ToastContext';
import { useSharePaymentFile } from './useSharePaymentFile';

interface ExportedFileRowProps {
  file: PaymentFile;
}

/** Shares the stored file of an exported invoice, which a bank can recognise as a repeat. */
export function ExportedFileRow({ file }: ExportedFileRowProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const sharing = useSharePaymentFile();

  return (
    <OptionCard
      title={t('ebanking.shareAgain')}
      subtitle={t(`ebanking.contents.${file.format}`, {
        count: file.invoiceCount,
      })}
      leading={<IconTile icon="share-outline" />}
      isPending={sharing.isPending}
      onPress={() =>
        sharing.mutate(file, { onError: error => showErrorToast(error) })
      }
    />
  );
}
