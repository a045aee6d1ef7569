import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../api/documents';
import { AppBar } from '../../components/ui/AppBar';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../context/ToastContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/types';
import { DetailActions } from './detail/DetailActions';
import { DetailContent } from './detail/DetailContent';
import { DetailPlaceholder } from './detail/DetailPlaceholder';
import { DetailSheets, type DetailSheetName } from './detail/DetailSheets';

export function DocumentDetailScreen({
  route,
}: RootScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  const [openSheet, setOpenSheet] = useState<DetailSheetName | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const { showErrorToast } = useToast();
  const closeScreen = useCloseScreen();

  function requestSheet(sheet: DetailSheetName | null) {
    if (sheet === 'delete' && query.data?.hasScheduledPayment) {
      showErrorToast(t('errors.codes.document_has_scheduled_payment'));
    } else {
      setOpenSheet(sheet);
    }
  }

  return (
    <Screen>
      <AppBar
        title={
          isTitleHidden && query.data
            ? query.data.title
            : t('postbox.detail.title')
        }
        actions={
          query.data && (
            <DetailActions
              document={query.data}
              onOpenMenu={() => setOpenSheet('menu')}
            />
          )
        }
      />
      <QueryState query={query} placeholder={<DetailPlaceholder />}>
        {document => (
          <>
            <DetailContent
              document={document}
              onOpenSheet={requestSheet}
              onRefresh={query.refetch}
              onTitleHiddenChange={setIsTitleHidden}
            />
            <DetailSheets
              document={document}
              openSheet={openSheet}
              onOpenSheet={requestSheet}
              onRemoved={closeScreen}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
