import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartnerAvatar } from '../../components/documents/PartnerAvatar';
import { IconLabel } from '../../components/documents/IconLabel';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListRow } from '../../components/ui/ListRow';
import { joinLabels } from '../../components/ui/RowText';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatIban } from '../../utils/iban';
import type { PartnerEntry } from './partnerGroups';

export const PartnerRow = memo(PartnerRowContent);

function PartnerRowContent({
  partner,
  heading,
  isFirst,
  isLast,
}: PartnerEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without the count and the chevron, an IBAN fits on one line of a small phone.
  const isNarrow = useIsNarrowLayout();
  const contact = partner.iban ? formatIban(partner.iban) : partner.email;

  return (
    <View style={[styles.entry, isLast && styles.lastEntry]}>
      {heading && <SectionHeader title={heading} />}
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <ListRow
          aria-label={joinLabels(
            partner.name,
            contact,
            t('archive.documentCount', { count: partner.documentCount }),
          )}
          leading={<PartnerAvatar name={partner.name} kind={partner.kind} />}
          title={partner.name}
          subtitle={contact ?? undefined}
          subtitleVariant="caption"
          numberOfLines={2}
          hasChevron={!isNarrow}
          trailing={
            !isNarrow && (
              <IconLabel
                icon="document-text-outline"
                label={String(partner.documentCount)}
              />
            )
          }
          onPress={() =>
            navigation.navigate('PartnerDetail', { partnerId: partner.id })
          }
        />
      </ListGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  lastEntry: { paddingBottom: spacing.md },
});
