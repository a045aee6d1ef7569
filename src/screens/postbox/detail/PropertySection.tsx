import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail } from '../../../api/documents';
import {
  formatPageCount,
  joinDetails,
} from '../../../components/documents/documentStatus';
import { ListGroup } from '../../../components/ui/ListGroup';
import { PropertyRow } from '../../../components/ui/PropertyRow';
import { Section } from '../../../components/ui/Section';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatFileSize } from '../../../i18n/fileSize';
import { getExtension } from '../../../services/filePaths';
import { formatDateTime } from '../../../utils/dates';
import type { DetailSheetName } from './DetailSheets';
import { hasReceiptAmountRow, ReceiptAmountRow } from './ReceiptAmountRow';
import { formatDetail } from './formatDetail';

const MAX_INLINE_LENGTH = 32;
const OPTIONAL_DETAILS = [
  'documentDate',
  'category',
  'taxYear',
  'deadline',
] as const;

interface PropertySectionProps {
  document: DocumentDetail;
  /** Undefined if the document is read-only. */
  onOpenSheet: ((sheet: DetailSheetName) => void) | undefined;
}

function chooseLayout(value: string) {
  return value.length > MAX_INLINE_LENGTH ? 'stacked' : 'inline';
}

export function PropertySection({
  document,
  onOpenSheet,
}: PropertySectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { senderPartnerId: partnerId, archivedAt, assignee } = document;
  const senderName = document.senderName ?? t('postbox.detail.unknownSender');
  const fileType = getExtension(document.fileName).slice(1).toUpperCase();
  const chooseSender = onOpenSheet && (() => onOpenSheet('partner'));

  return (
    <Section
      title={t('postbox.detail.details')}
      action={
        onOpenSheet && {
          label: t('common.edit'),
          onPress: () => onOpenSheet('details'),
        }
      }
    >
      <ListGroup>
        <PropertyRow
          label={t('postbox.detail.sender')}
          value={senderName}
          layout={chooseLayout(senderName)}
          onPress={
            partnerId
              ? () => navigation.navigate('PartnerDetail', { partnerId })
              : chooseSender
          }
        />
        {OPTIONAL_DETAILS.filter(field => document[field] !== null).map(
          field => (
            <PropertyRow
              key={field}
              label={t(`details.fields.${field}`)}
              value={formatDetail(t, field, document[field])}
            />
          ),
        )}
        {hasReceiptAmountRow(document) && (
          <ReceiptAmountRow
            document={document}
            isEditable={Boolean(onOpenSheet)}
          />
        )}
        <PropertyRow
          label={t('postbox.detail.received')}
          value={formatDateTime(document.receivedAt)}
        />
        {archivedAt && (
          <PropertyRow
            label={t('postbox.archived')}
            value={formatDateTime(archivedAt)}
          />
        )}
        {assignee && (
          <PropertyRow
            label={t('postbox.detail.assignee')}
            value={assignee.name}
          />
        )}
        <PropertyRow
          label={t('postbox.detail.source')}
          value={t(`postbox.sources.${document.source}`)}
        />
        <PropertyRow
          label={t('details.fileName')}
          value={document.originalFileName}
          layout={chooseLayout(document.originalFileName)}
        />
        <PropertyRow
          label={t('postbox.detail.file')}
          value={joinDetails(
            fileType,
            formatPageCount(t, document.pageCount),
            formatFileSize(document.sizeBytes, language),
          )}
        />
      </ListGroup>
    </Section>
  );
}
