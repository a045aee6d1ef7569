import { useTranslation } from 'react-i18next';

import type { PaymentFile } from '../../../api/paymentFiles';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { SheetFooter } from '../../../components/ui/SheetFooter';

interface ExportResultProps {
  file: PaymentFile;
  isSharing: boolean;
  error: unknown;
  onShare: () => void;
  onMarkPaid: () => void;
}

/** States only that the file exists, since a share sheet does not report what became of it. */
export function ExportResult({
  file,
  isSharing,
  error,
  onShare,
  onMarkPaid,
}: ExportResultProps) {
  const { t } = useTranslation();
  const count = file.invoiceCount;

  return (
    <>
      <InlineAlert
        tone="success"
        title={t(`ebanking.result.${file.format}.title`, { count })}
        message={t(`ebanking.result.${file.format}.body`)}
      />
      <Footnote text={t('ebanking.note', { count })} />
      <SheetFooter error={error}>
        <Button
          variant="tinted"
          icon="share-outline"
          label={t('ebanking.shareAgain')}
          isPending={isSharing}
          onPress={onShare}
        />
        <Button
          variant="outlined"
          icon="checkmark-circle-outline"
          label={t('invoices.actions.markPaid')}
          isConfirmation
          onPress={onMarkPaid}
        />
      </SheetFooter>
    </>
  );
}
