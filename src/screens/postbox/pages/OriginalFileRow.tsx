import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getDocumentFilePath } from '../../../api/documents';
import type { Schemas } from '../../../api/types';
import { joinDetails } from '../../../components/documents/documentStatus';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useToast } from '../../../context/ToastContext';
import { useLanguage } from '../../../hooks/useLanguage';
import { useShareDownload } from '../../../hooks/useShareDownload';
import { formatFileSize } from '../../../i18n/fileSize';

interface OriginalFileRowProps {
  documentId: string;
  original: Schemas['OriginalFile'];
}

/** Opens the whole file that an unlocked, rotated or split document was made from. */
export function OriginalFileRow({
  documentId,
  original,
}: OriginalFileRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();
  const apiPath = getDocumentFilePath(documentId, 'original');

  return (
    <ListGroup>
      <ListRow
        icon="document-outline"
        title={t('postbox.viewer.openOriginal')}
        subtitle={joinDetails(
          original.fileName,
          formatFileSize(original.sizeBytes, language),
        )}
        disabled={isPending}
        indicator={isPending && <ActivityIndicator aria-hidden />}
        onPress={() =>
          shareDownload({ apiPath, ...original }).catch(showErrorToast)
        }
      />
    </ListGroup>
  );
}
