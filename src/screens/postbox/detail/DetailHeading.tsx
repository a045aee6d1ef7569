import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { usePartners } from '../../../api/partners';
import { IconLabel } from '../../../components/documents/IconLabel';
import { PartnerAvatar } from '../../../components/documents/PartnerAvatar';
import { findOfferedTaxYear } from '../../../components/documents/taxTags';
import { useDocumentActions } from '../../../components/documents/useDocumentActions';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Footnote } from '../../../components/ui/Footnote';
import { IconTile } from '../../../components/ui/IconTile';
import { RowText } from '../../../components/ui/RowText';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { getForwarderAddress } from './documentMail';

interface DetailHeadingProps {
  document: DocumentDetail;
  /** Undefined if the tags are read-only. */
  onEditTags: (() => void) | undefined;
}

/** The title, sender and tags of a document. */
export function DetailHeading({ document, onEditTags }: DetailHeadingProps) {
  const { t } = useTranslation();
  const { senderName, commentCount } = document;
  const forwarderAddress = document.mail && getForwarderAddress(document.mail);
  const partner = usePartners().data?.find(
    ({ id }) => id === document.senderPartnerId,
  );
  const { changeDocuments } = useDocumentActions();
  const taxYear = findOfferedTaxYear(
    document.tags.map(tag => tag.name),
    [document],
  );

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" selectable>
        {document.title}
      </AppText>
      <View style={styles.sender}>
        {senderName ? (
          <PartnerAvatar name={senderName} kind={partner?.kind} />
        ) : (
          <IconTile icon="document-text-outline" tone="neutral" />
        )}
        <RowText
          title={senderName ?? t('postbox.detail.unknownSender')}
          subtitle={t(`postbox.detail.receivedVia.${document.source}`, {
            date: formatDate(document.receivedAt),
          })}
        />
        {commentCount > 0 && (
          <IconLabel icon="chatbubble-outline" label={String(commentCount)} />
        )}
      </View>
      {forwarderAddress !== null && (
        <Footnote
          icon="arrow-redo-outline"
          text={t('postbox.mail.forwardedBy', { address: forwarderAddress })}
        />
      )}
      {(document.tags.length > 0 || onEditTags) && (
        <ChipGroup>
          {document.tags.map(tag => (
            <Chip
              key={tag.id}
              variant="tinted"
              icon="pricetag-outline"
              label={tag.name}
              onPress={onEditTags}
            />
          ))}
          {onEditTags && (
            <Chip
              icon="add"
              label={t('postbox.detail.addTag')}
              onPress={onEditTags}
            />
          )}
          {onEditTags && taxYear !== null && (
            <Chip
              icon="calculator-outline"
              label={t('details.offerTaxYear', { year: taxYear })}
              onPress={() => changeDocuments([document], { taxYear })}
            />
          )}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.row },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
});
