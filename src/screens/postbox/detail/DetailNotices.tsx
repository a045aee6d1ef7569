import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { AppText } from '../../../components/ui/AppText';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { spacing } from '../../../theme/tokens';

interface DetailNoticesProps {
  document: DocumentDetail;
}

/** Names a failed forwarding, unread text, unread pages and skipped attachments. */
export function DetailNotices({ document }: DetailNoticesProps) {
  const { t } = useTranslation();
  const { extractionStatus, extractedPageLimit, skippedAttachmentNames } =
    document;
  const lastEvent = document.history.at(-1);

  return (
    <>
      {lastEvent?.kind === 'forwarding_failed' && (
        <InlineAlert
          tone="danger"
          title={t('postbox.forward.failedTitle')}
          message={t('postbox.forward.failedMessage', {
            recipient: lastEvent.detail,
          })}
        />
      )}
      {/* Without a viewer PDF, the page viewer shows the extraction status. */}
      {document.hasViewerPdf && extractionStatus !== 'completed' && (
        <InlineAlert
          tone={extractionStatus === 'pending' ? 'accent' : 'warning'}
          title={t(`postbox.extraction.titles.${extractionStatus}`)}
          message={t(`postbox.extraction.bodies.${extractionStatus}`)}
        />
      )}
      {extractedPageLimit !== null && (
        <InlineAlert
          message={t('postbox.extraction.pageLimit', {
            pageLimit: extractedPageLimit,
          })}
        />
      )}
      {skippedAttachmentNames.length > 0 && (
        <InlineAlert
          tone="warning"
          icon="attach"
          title={t('postbox.skippedAttachments.title', {
            count: skippedAttachmentNames.length,
          })}
          message={t('postbox.skippedAttachments.body')}
        >
          <AppText
            variant="label"
            weight="medium"
            selectable
            style={styles.fileNames}
          >
            {skippedAttachmentNames.join('\n')}
          </AppText>
        </InlineAlert>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fileNames: { paddingHorizontal: spacing.row, paddingVertical: spacing.sm },
});
