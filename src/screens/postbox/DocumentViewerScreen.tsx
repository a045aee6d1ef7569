import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocument } from '../../api/documents';
import { PagePlaceholder } from '../../components/documents/PagePlaceholder';
import { PageViewer } from '../../components/documents/PageViewer';
import { AppBar } from '../../components/ui/AppBar';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../context/ToastContext';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { parseWebLink, type WebLink } from '../../utils/webLinks';
import { DetailActions } from './detail/DetailActions';
import { OpenLinkSheet } from './detail/OpenLinkSheet';

export function DocumentViewerScreen({
  route,
}: RootScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documentId, pageNumber } = route.params;
  const query = useDocument(documentId);
  const { showInfoToast } = useToast();
  const [pressedLink, setPressedLink] = useState<WebLink | null>(null);

  function handleLinkPress(address: string) {
    const link = parseWebLink(address);
    if (link) {
      setPressedLink(link);
    } else {
      showInfoToast(t('postbox.viewer.unsupportedLink'));
    }
  }

  return (
    <Screen>
      <AppBar
        title={query.data?.title ?? t('postbox.detail.title')}
        backIcon="close"
        actions={query.data && <DetailActions document={query.data} />}
      />
      <View style={styles.content}>
        <QueryState query={query} placeholder={<PagePlaceholder />}>
          {document => (
            <PageViewer
              document={document}
              initialPageNumber={pageNumber}
              onLinkPress={handleLinkPress}
            />
          )}
        </QueryState>
      </View>
      {pressedLink && (
        <OpenLinkSheet
          link={pressedLink}
          onClose={() => setPressedLink(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
