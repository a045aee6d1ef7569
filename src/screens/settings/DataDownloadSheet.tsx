import { useTranslation } from 'react-i18next';

import { useAccountExportSummary } from '../../api/accountExport';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { ExportContent } from '../../components/exports/ExportContent';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';

export function DataDownloadSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { name, permissions } = useActiveAccount();
  const summaryQuery = useAccountExportSummary();
  const scope = permissions.includes('view_all_mail') ? 'all' : 'assigned';

  return (
    <BottomSheet
      onClose={onClose}
      title={t('legal.download.title')}
      subtitle={t('legal.download.subtitle', { name })}
    >
      <ExportContent
        summaryQuery={summaryQuery}
        documentsSubtitle={t(`legal.download.documents.${scope}`)}
        tablesTitle={t('legal.download.tablesTitle')}
        tablesSubtitle={t(`legal.download.tables.${scope}`)}
        onFinished={onClose}
      />
    </BottomSheet>
  );
}
