import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecentInvoice } from '../../../api/newPayments';
import type { Partner } from '../../../api/partners';
import { PartnerAvatar } from '../../../components/documents/PartnerAvatar';
import { Footnote } from '../../../components/ui/Footnote';
import { IconTile } from '../../../components/ui/IconTile';
import { ListGroupItem } from '../../../components/ui/ListGroupItem';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionCard } from '../../../components/ui/OptionCard';
import { RefreshableList } from '../../../components/ui/RefreshableList';
import { joinLabels } from '../../../components/ui/RowText';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { normalizeIban } from '../../../utils/iban';
import { useCreditorEntries, type CreditorEntry } from './useCreditorEntries';

const IBAN_START_PATTERN = /^[A-Z]{2}\d{2}/;

interface CreditorPickerProps {
  invoices: RecentInvoice[];
  partners: Partner[];
}

export function CreditorPicker({ invoices, partners }: CreditorPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const entries = useCreditorEntries(invoices, partners, query);

  function openEmptyForm() {
    const iban = normalizeIban(query);
    navigation.navigate('NewPaymentForm', {
      typedValues: IBAN_START_PATTERN.test(iban)
        ? { iban }
        : { creditorName: query.trim() },
    });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('newPayment.search')}
        />
      </View>
      <RefreshableList
        data={entries}
        keyExtractor={entry => entry.creditor.id}
        renderItem={({ item }) => <CreditorRow {...item} />}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <OptionCard
            title={t('newPayment.newIban')}
            subtitle={t('newPayment.newIbanHint')}
            leading={<IconTile icon="add" isSolid />}
            onPress={openEmptyForm}
          />
        }
        ListEmptyComponent={
          <View style={styles.heading}>
            <Footnote
              text={t(
                query.trim()
                  ? 'newPayment.noMatches'
                  : 'newPayment.noCreditors',
              )}
            />
          </View>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function CreditorRow({ creditor, heading, isLast }: CreditorEntry) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { name, kind, subtitle, source } = creditor;

  return (
    <>
      {heading && <SectionHeader title={heading} style={styles.heading} />}
      <ListGroupItem isFirst={heading !== undefined} isLast={isLast}>
        <ListRow
          aria-label={joinLabels(name, subtitle)}
          leading={<PartnerAvatar name={name} kind={kind} />}
          title={name}
          subtitle={subtitle}
          subtitleVariant={isNarrow ? 'caption' : 'label'}
          numberOfLines={2}
          hasChevron={!isNarrow}
          onPress={() => navigation.navigate('NewPaymentForm', source)}
        />
      </ListGroupItem>
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.md, paddingBottom: spacing.sm },
  list: { paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
