import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { DocumentDetail } from '../../api/documents';
import { useLanguage } from '../../hooks/useLanguage';
import { formatFileSize } from '../../i18n/fileSize';
import { Button } from '../ui/Button';
import { InlineAlert } from '../ui/InlineAlert';
import { SheetFooter } from '../ui/SheetFooter';
import { useShareDocument } from './useShareDocument';

interface ForwardSizeNoticeProps {
  document: DocumentDetail;
}

/** Replaces the e-mail form for a `document` that exceeds the forwarding limit. */
export function ForwardSizeNotice({ document }: ForwardSizeNoticeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { forwardingLimitBytes } = useActiveAccount();
  const { shareDocument, isPending } = useShareDocument(document);

  return (
    <>
      <InlineAlert
        tone="warning"
        title={t('postbox.forward.tooLargeTitle')}
        message={t('postbox.forward.tooLargeMessage', {
          limit: formatFileSize(forwardingLimitBytes, language),
        })}
      />
      <SheetFooter>
        <Button
          icon="share-outline"
          label={t('postbox.actions.share')}
          isPending={isPending}
          onPress={shareDocument}
        />
      </SheetFooter>
    </>
  );
}
