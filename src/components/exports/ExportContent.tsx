import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { InlineAlert } from '../ui/InlineAlert';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SheetFooter } from '../ui/SheetFooter';
import { useLanguage } from '../../hooks/useLanguage';
import { formatFileSize } from '../../i18n/fileSize';
import { spacing } from '../../theme/tokens';
import { useExport, type ExportSummaryQuery } from './useExport';

interface ExportContentProps {
  summaryQuery: ExportSummaryQuery;
  documentsSubtitle: string;
  tablesTitle: string;
  tablesSubtitle: string;
  onFinished: () => void;
}

/** The content of a sheet that describes a ZIP export and downloads it. */
export function ExportContent({
  summaryQuery,
  documentsSubtitle,
  tablesTitle,
  tablesSubtitle,
  onFinished,
}: ExportContentProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    summary,
    receivedBytes,
    error,
    isPending,
    startExport,
    cancelExport,
  } = useExport(summaryQuery, onFinished);
  // `sizeBytes` excludes the index and the ZIP headers.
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
          subtitle={documentsSubtitle}
          value={summary && formatFileSize(summary.sizeBytes, language)}
        />
        <ListRow
          leading={<IconTile icon="grid-outline" tone="success" />}
          title={tablesTitle}
          subtitle={tablesSubtitle}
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
                label={t('archive.export.action')}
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
