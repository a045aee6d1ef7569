import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreatePaymentFile,
  usePaymentFileDefaults,
} from '../../../api/paymentFiles';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { MarkPaidSheet } from '../detail/MarkPaidSheet';
import { DebtorIbanForm } from './DebtorIbanForm';
import {
  buildInvoiceExport,
  describeItems,
  type ExportItem,
} from './exportItems';
import { ExportOptions } from './ExportOptions';
import { ExportResult } from './ExportResult';
import { useSharePaymentFile } from './useSharePaymentFile';

interface EbankingSheetProps {
  /** A snapshot, so that the server refuses a version or a warning that was not shown. */
  items: ExportItem[];
  /** The selected invoices that the review excludes. */
  excludedCount?: number;
  onClose: (hasExported: boolean) => void;
}

/** "Pay in your own e-banking": the choice of a format, the debtor's IBAN, and the finished file. */
export function EbankingSheet({
  items,
  excludedCount = 0,
  onClose,
}: EbankingSheetProps) {
  const { t } = useTranslation();
  const invoiceExport = buildInvoiceExport(items);
  const creation = useCreatePaymentFile(invoiceExport);
  const sharing = useSharePaymentFile();
  const { data: defaults } = usePaymentFileDefaults();
  const ibanForm = useDisclosure();
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);
  const file = creation.data;
  const subtitle = describeItems(items, t);
  const closeSheet = () => onClose(file !== undefined);
  const markPaid = () => setIsMarkingPaid(true);

  async function exportFile(debtorIban: string | null) {
    sharing.mutate(await creation.mutateAsync(debtorIban));
  }

  if (isMarkingPaid) {
    return (
      <MarkPaidSheet
        onClose={closeSheet}
        invoiceIds={invoiceExport.invoiceIds}
        subtitle={subtitle}
      />
    );
  }
  return (
    <BottomSheet
      onClose={closeSheet}
      title={t('ebanking.title')}
      subtitle={subtitle}
    >
      {file && (
        <ExportResult
          file={file}
          isSharing={sharing.isPending}
          error={sharing.error}
          onShare={() => sharing.mutate(file)}
          onMarkPaid={markPaid}
        />
      )}
      {!file && ibanForm.isOpen && (
        <DebtorIbanForm
          items={items}
          defaultIban={defaults?.debtorIban ?? ''}
          onSubmit={exportFile}
          onBack={ibanForm.close}
        />
      )}
      {!file && !ibanForm.isOpen && (
        <ExportOptions
          items={items}
          excludedCount={excludedCount}
          onShareQrBill={() => exportFile(null)}
          onExportFile={ibanForm.open}
          onMarkPaid={markPaid}
        />
      )}
    </BottomSheet>
  );
}
