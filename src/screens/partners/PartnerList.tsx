import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Partner } from '../../api/partners';
import { ListPlaceholder } from '../../components/ui/ListPlaceholder';
import { PlaceholderBlock } from '../../components/ui/LoadingPlaceholder';
import { RefreshableList } from '../../components/ui/RefreshableList';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StateMessage } from '../../components/ui/StateMessage';
import type { RefreshHandler } from '../../components/ui/useRefreshControl';
import { radii, sizes, spacing } from '../../theme/tokens';
import { createGroup, groupAlphabetically } from './partnerGroups';
import { PartnerRow } from './PartnerRow';
import { usePartnerSearch } from './usePartnerSearch';

const KIND_FILTERS = ['all', 'company', 'person'] as const;

interface PartnerListProps {
  partners: Partner[];
  onRefresh: RefreshHandler;
}

export function PartnerList({ partners, onRefresh }: PartnerListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<(typeof KIND_FILTERS)[number]>('all');
  const matches = usePartnerSearch(partners, query).filter(
    partner => kind === 'all' || partner.kind === kind,
  );

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('partners.search')}
        />
        <SegmentedControl
          label={t('partners.fields.kind')}
          options={KIND_FILTERS.map(value => ({
            value,
            label: t(`partners.kindFilters.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <RefreshableList
        data={
          query.trim() ? createGroup(matches) : groupAlphabetically(matches)
        }
        onRefresh={onRefresh}
        keyExtractor={entry => entry.partner.id}
        renderItem={({ item }) => <PartnerRow {...item} />}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <StateMessage
            badge={{ icon: 'search-outline', tone: 'accent' }}
            title={t('partners.noMatches.title')}
            body={t('partners.noMatches.body')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function PartnerListPlaceholder() {
  return (
    <ListPlaceholder hasSectionHeader>
      <PlaceholderBlock height={sizes.field} radius={radii.sm} />
      <PlaceholderBlock height={sizes.touchTarget} radius={radii.md} />
    </ListPlaceholder>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  list: { paddingTop: spacing.sm },
});
