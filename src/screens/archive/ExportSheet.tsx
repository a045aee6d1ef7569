import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchCriteria } from '../../api/search';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SheetFooter } from '../../components/ui/SheetFooter';
import { useLanguage } from '../../hooks/useLanguage';
import { formatFileSize } from '../../i18n/fileSize';
import { spacing } from '../../theme/tokens';
import { useExport } from './useExport';

interface ExportSheetProps extends SheetProps {
  criteria: SearchCriteria;
}

export function ExportSheet({ criteria, ...sheetProps }: ExportSheetProps) {
  const { t } = useTranslation();
  const year = criteria.filters.taxYear;

  return (
    <BottomSheet
      {...sheetProps}
      title={year ? t('taxReturn.title', { year }) : t('archive.export.title')}
      subtitle={t('archive.export.subtitle')}
    >
      <ExportContent criteria={criteria} onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}

interface ExportContentProps {
  criteria: SearchCriteria;
  onClose: () => void;
}

function ExportContent({ criteria, onClose }: ExportContentProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    summary,
    receivedBytes,
    error,
    isPending,
    startExport,
    cancelExport,
  } = useExport(criteria, onClose);
  // `sizeBytes` leaves out the index and the ZIP headers.
  const exportedBytes = Math.min(receivedBytes ?? 0, summary?.sizeBytes ?? 0);

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="documents-outline" />}
          title={
            summary
              ? t('archive.documentCount', { count: summary.documentCount })
              : t('archive.export.documents')
          }
          subtitle={
            criteria.filters.taxYear
              ? t('taxReturn.exportedFiles')
              : t('archive.export.originals')
          }
          value={summary && formatFileSize(summary.sizeBytes, language)}
        />
        <ListRow
          leading={<IconTile icon="grid-outline" tone="success" />}
          title={t('archive.export.index')}
          subtitle={t('archive.export.indexDescription')}
        />
      </ListGroup>
      {summary && summary.unreadableTitles.length > 0 && (
        <InlineAlert
          tone="warning"
          title={t('archive.export.unreadable', {
            count: summary.unreadableTitles.length,
          })}
          message={summary.unreadableTitles.join('\n')}
        />
      )}
      <SheetFooter error={error}>
        {receivedBytes !== null && summary ? (
          <>
            <View style={styles.progress}>
              <ProgressBar
                label={t('archive.export.title')}
                progress={exportedBytes / Math.max(summary.sizeBytes, 1)}
              />
              <AppText variant="caption" color="tertiary">
                {t('archive.export.progress', {
                  received: formatFileSize(exportedBytes, language),
                  total: formatFileSize(summary.sizeBytes, language),
                })}
              </AppText>
            </View>
            <Button
              variant="outlined"
              label={t('common.cancel')}
              onPress={cancelExport}
            />
          </>
        ) : (
          <Button
            icon="share-outline"
            label={t('archive.export.submit')}
            isPending={isPending}
            onPress={startExport}
          />
        )}
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
