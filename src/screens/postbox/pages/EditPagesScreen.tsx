import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDocument, type DocumentDetail } from '../../../api/documents';
import { formatPageCount } from '../../../components/documents/documentStatus';
import { AppBar } from '../../../components/ui/AppBar';
import { AppText } from '../../../components/ui/AppText';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StateMessage } from '../../../components/ui/StateMessage';
import type { RootScreenProps } from '../../../navigation/types';
import { maxFontScales, spacing } from '../../../theme/tokens';
import { PageEditor } from './PageEditor';

export function EditPagesScreen({ route }: RootScreenProps<'EditPages'>) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);

  return (
    <Screen>
      <AppBar
        title={t('editPages.title')}
        backIcon="close"
        actions={
          <AppText
            variant="label"
            color="tertiary"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.pageCount}
          >
            {formatPageCount(t, query.data?.pageCount ?? null)}
          </AppText>
        }
      />
      <QueryState query={query}>
        {document =>
          document.canEditPages && document.pageCount ? (
            // Unsaved changes do not apply to pages that another member has edited since.
            <PageEditor
              key={document.renditionVersion}
              document={document}
              pageCount={document.pageCount}
            />
          ) : (
            <PagesNotEditable document={document} />
          )
        }
      </QueryState>
    </Screen>
  );
}

interface PagesNotEditableProps {
  document: DocumentDetail;
}

function PagesNotEditable({ document }: PagesNotEditableProps) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      {document.extractionStatus === 'pending' ? (
        <StateMessage
          title={t('postbox.extraction.titles.pending')}
          body={t('editPages.pending')}
        />
      ) : (
        <StateMessage title={t('editPages.unavailable')} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  pageCount: { paddingHorizontal: spacing.sm },
});
