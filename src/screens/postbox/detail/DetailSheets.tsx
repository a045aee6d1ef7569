import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useEditDocument } from '../../../api/documentMutations';
import type { DocumentDetail } from '../../../api/documents';
import { usePartners, type Partner } from '../../../api/partners';
import { BlockSenderSheet } from '../../../components/documents/BlockSenderSheet';
import { DeleteDocumentsSheet } from '../../../components/documents/DeleteDocumentsSheet';
import { ForwardSheet } from '../../../components/documents/ForwardSheet';
import { SenderPartnerSheet } from '../../../components/documents/PartnerFormSheet';
import { PurgeDocumentsSheet } from '../../../components/documents/PurgeDocumentsSheet';
import { SenderSheet } from '../../../components/documents/SenderSheet';
import { TagSheet } from '../../../components/documents/TagSheet';
import { useDeclareInvoiceAction } from '../../../components/invoices/useDeclareInvoiceAction';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { useToast } from '../../../context/ToastContext';
import { EditDetailsSheet } from '../editDetails/EditDetailsSheet';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { getForwarderAddress } from './documentMail';

export type DetailSheetName =
  | 'menu'
  | 'archive'
  | 'tags'
  | 'forward'
  | 'reminder'
  | 'details'
  | 'partner'
  | 'newPartner'
  | 'blockSender'
  | 'delete'
  | 'purge';

interface DetailSheetsProps {
  document: DocumentDetail;
  openSheet: DetailSheetName | null;
  onOpenSheet: (sheet: DetailSheetName | null) => void;
  /** Called when the document is archived, deleted or handed over. */
  onRemoved: () => void;
}

export function DetailSheets({
  document,
  openSheet,
  onOpenSheet,
  onRemoved,
}: DetailSheetsProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { data: partners = [] } = usePartners();
  const editDocument = useEditDocument(document.id);
  const declareInvoiceAction = useDeclareInvoiceAction(document.id);
  const navigation = useNavigation();
  const editPagesAction: SheetAction = {
    icon: 'cut-outline',
    label: t('editPages.title'),
    onPress: () =>
      navigation.navigate('EditPages', { documentId: document.id }),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => onOpenSheet('delete'),
  };
  const { permissions } = useActiveAccount();
  const canBlockSender =
    document.canBlockSender && permissions.includes('block_senders');
  const blockSenderAction: SheetAction = {
    icon: 'ban-outline',
    label: t('postboxAddress.blocking.action'),
    onPress: () => onOpenSheet('blockSender'),
  };
  const tagSheetProps = {
    documents: [document],
    suggestedTags: document.suggestedTags,
  };

  function closeSheet() {
    onOpenSheet(null);
  }

  function linkPartner(partner: Partner | null) {
    const body = { senderPartnerId: partner?.id ?? null };
    const senderName = partner?.name ?? document.senderName;
    editDocument
      .mutateAsync({
        body,
        previous: [document],
        expected: [{ ...document, ...body, senderName }],
      })
      .catch(showErrorToast);
  }

  return (
    <>
      {openSheet === 'menu' && (
        <ActionSheet
          onClose={closeSheet}
          title={document.title}
          actions={[
            {
              icon: 'text-outline',
              label: t('postbox.actions.rename'),
              onPress: () => onOpenSheet('details'),
            },
            {
              icon: 'alarm-outline',
              label: t('reminders.remindMe'),
              onPress: () => onOpenSheet('reminder'),
            },
            {
              icon: 'pricetag-outline',
              label: t('postbox.actions.editTags'),
              onPress: () => onOpenSheet('tags'),
            },
            {
              icon: 'people-outline',
              label: t('postbox.actions.changePartner'),
              onPress: () => onOpenSheet('partner'),
            },
            ...(document.canEditPages ? [editPagesAction] : []),
            ...(document.isInvoice ? [] : [declareInvoiceAction]),
            ...(canBlockSender ? [blockSenderAction] : []),
            ...(document.mayDelete ? [deleteAction] : []),
          ]}
        />
      )}
      {openSheet === 'archive' && (
        <TagSheet
          onClose={closeSheet}
          {...tagSheetProps}
          mode="archive"
          onSubmitted={onRemoved}
        />
      )}
      {openSheet === 'tags' && (
        <TagSheet onClose={closeSheet} {...tagSheetProps} mode="edit" />
      )}
      {openSheet === 'forward' && (
        <ForwardSheet
          onClose={closeSheet}
          document={document}
          onHandedOver={onRemoved}
        />
      )}
      {openSheet === 'reminder' && (
        <ReminderSheet onClose={closeSheet} document={document} />
      )}
      {openSheet === 'details' && (
        <EditDetailsSheet onClose={closeSheet} document={document} />
      )}
      {openSheet === 'partner' && (
        <SenderSheet
          onClose={closeSheet}
          title={t('postbox.actions.changePartner')}
          options={partners}
          selectedId={document.senderPartnerId}
          emptyLabel={t('partners.picker.none')}
          onSelect={linkPartner}
        >
          {permissions.includes('manage_directory') && (
            <Footnote
              icon="mail-outline"
              text={t('partners.picker.laterMail')}
            />
          )}
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label={t('partners.add')}
            onPress={() => onOpenSheet('newPartner')}
          />
        </SenderSheet>
      )}
      {openSheet === 'newPartner' && (
        <SenderPartnerSheet
          onClose={closeSheet}
          documentId={document.id}
          onSaved={linkPartner}
        />
      )}
      {openSheet === 'blockSender' && document.mail?.fromAddress && (
        <BlockSenderSheet
          onClose={closeSheet}
          documentId={document.id}
          fromAddress={document.mail.fromAddress}
          isForwarder={getForwarderAddress(document.mail) !== null}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteDocumentsSheet
          onClose={closeSheet}
          documents={[document]}
          onConfirmed={onRemoved}
        />
      )}
      {openSheet === 'purge' && (
        <PurgeDocumentsSheet
          onClose={closeSheet}
          documents={[document]}
          onSuccess={onRemoved}
        />
      )}
    </>
  );
}
