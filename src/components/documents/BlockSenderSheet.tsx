import { useTranslation } from 'react-i18next';
import { useBlockDocumentSender } from '../../api/postboxAddress';
import type { SheetProps } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { EmailText } from '../ui/EmailText';
import { InlineAlert } from '../ui/InlineAlert';
import { MutationSheet } from '../ui/MutationSheet';

interface BlockSenderSheetProps extends SheetProps {
  documentId: string;
  fromAddress: string;
  /** Whether `fromAddress` forwarded another sender's message, as a user's own mailbox does. */
  isForwarder: boolean;
}

export function BlockSenderSheet({
  documentId,
  fromAddress,
  isForwarder,
  onClose,
}: BlockSenderSheetProps) {
  const { t } = useTranslation();
  const blocking = useBlockDocumentSender(documentId);

  return (
    <MutationSheet
      onClose={onClose}
      icon="ban-outline"
      title={t('postboxAddress.blocking.confirmTitle')}
      body={t('postboxAddress.blocking.confirmBody')}
      confirmLabel={t('postboxAddress.blocking.action')}
      mutation={blocking}
      successMessage={t('postboxAddress.blocking.done')}
    >
      <Card>
        <EmailText email={fromAddress} weight="semibold" isCentered />
      </Card>
      {isForwarder && (
        <InlineAlert
          tone="warning"
          message={t('postboxAddress.blocking.forwarderWarning')}
        />
      )}
    </MutationSheet>
  );
}
