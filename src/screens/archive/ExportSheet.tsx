import { useTranslation } from 'react-i18next';

import { useExportSummary, type SearchCriteria } from '../../api/search';
import { ExportContent } from '../../components/exports/ExportContent';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';

interface ExportSheetProps extends SheetProps {
  criteria: SearchCriteria;
}

export function ExportSheet({ criteria, ...sheetProps }: ExportSheetProps) {
  const { t } = useTranslation();
  const summaryQuery = useExportSummary(criteria);
  const year = criteria.filters.taxYear;

  return (
    <BottomSheet
      {...sheetProps}
      title={year ? t('taxReturn.title', { year }) : t('archive.export.title')}
      subtitle={t('archive.export.subtitle')}
    >
      <ExportContent
        summaryQuery={summaryQuery}
        documentsSubtitle={t(
          year ? 'taxReturn.exportedFiles' : 'archive.export.originals',
        )}
        tablesTitle={t('archive.export.index')}
        tablesSubtitle={t('archive.export.indexDescription')}
        onFinished={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
