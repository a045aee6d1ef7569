import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { PagePreview } from '../../../components/documents/PagePreview';
import { DocumentInvoices } from '../../../components/invoices/DocumentInvoices';
import { Button } from '../../../components/ui/Button';
import { FormContent } from '../../../components/ui/FormContent';
import type { RefreshHandler } from '../../../components/ui/useRefreshControl';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { spacing, typography } from '../../../theme/tokens';
import { OriginalFileRow } from '../pages/OriginalFileRow';
import { UnlockForm } from '../pages/UnlockForm';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { CommentSection } from './CommentSection';
import { DetailHeading } from './DetailHeading';
import { DetailNotices } from './DetailNotices';
import type { DetailSheetName } from './DetailSheets';
import { DetailToolbar } from './DetailToolbar';
import { HistorySection } from './HistorySection';
import { MailSection } from './MailSection';
import { PreviewFrame } from './PreviewFrame';
import { PropertySection } from './PropertySection';
import { useMarkReadOnOpen } from './useMarkReadOnOpen';

/** From the bottom of the preview to the bottom of the title's first line. */
const TITLE_OFFSET = spacing.md + typography.heading.lineHeight;

interface DetailContentProps {
  document: DocumentDetail;
  onOpenSheet: (sheet: DetailSheetName) => void;
  onRefresh: RefreshHandler;
  /** Reports whether the title has scrolled out of view. */
  onTitleHiddenChange: (isHidden: boolean) => void;
}

export function DetailContent({
  document,
  onOpenSheet,
  onRefresh,
  onTitleHiddenChange,
}: DetailContentProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const navigation = useNavigation();
  const commentInputRef = useRef<TextInput>(null);
  const previewHeight = useRef(0);
  const isEditable = canChange && document.deletedAt === null;
  useMarkReadOnOpen(document);

  return (
    <>
      <FormContent
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          onTitleHiddenChange(
            nativeEvent.contentOffset.y > previewHeight.current + TITLE_OFFSET,
          )
        }
        contentContainerStyle={styles.content}
      >
        <PreviewFrame
          isCompact={
            !document.hasViewerPdf && document.extractionStatus !== 'pending'
          }
          onLayout={({ nativeEvent }) => {
            previewHeight.current = nativeEvent.layout.height;
          }}
        >
          {isEditable && document.extractionStatus === 'password_protected' ? (
            <UnlockForm document={document} />
          ) : (
            <PagePreview
              key={document.renditionVersion}
              document={document}
              onExpand={pageNumber =>
                navigation.navigate('DocumentViewer', {
                  documentId: document.id,
                  pageNumber,
                })
              }
            />
          )}
        </PreviewFrame>
        <View style={styles.sections}>
          <DetailHeading
            document={document}
            onEditTags={isEditable ? () => onOpenSheet('tags') : undefined}
          />
          <DetailNotices document={document} />
          {isEditable && (
            <ReminderNotice
              document={document}
              onEdit={() => onOpenSheet('reminder')}
            />
          )}
          {!document.deletedAt && document.invoice && (
            <DocumentInvoices documentId={document.id} />
          )}
          <PropertySection
            document={document}
            onOpenSheet={isEditable ? onOpenSheet : undefined}
          />
          {document.original && (
            <OriginalFileRow
              documentId={document.id}
              original={document.original}
            />
          )}
          {document.mail && <MailSection mail={document.mail} />}
          <CommentSection document={document} inputRef={commentInputRef} />
          <HistorySection events={document.history} />
          {isEditable && document.mayDelete && (
            <Button
              variant="destructiveText"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => onOpenSheet('delete')}
            />
          )}
        </View>
      </FormContent>
      <DetailToolbar
        document={document}
        onOpenSheet={onOpenSheet}
        onComment={() => commentInputRef.current?.focus()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: 0 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.md },
});
