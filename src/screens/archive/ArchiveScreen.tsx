import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchCriteria, SearchFilters } from '../../api/search';
import { useRecordSearch } from '../../api/searchHistory';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { AppBar } from '../../components/ui/AppBar';
import { Screen } from '../../components/ui/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { ArchiveOverview } from './ArchiveOverview';
import { FilterSheet } from './FilterSheet';
import { SearchBar } from './SearchBar';
import { listActiveFilters } from './searchFilters';
import { SearchResults } from './SearchResults';
import { useFilterOptions } from './useFilterOptions';

const EMPTY_CRITERIA: SearchCriteria = { query: '', filters: {} };

export function ArchiveScreen() {
  const { t } = useTranslation();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const filterSheet = useDisclosure();
  const { mutate: recordCriteria } = useRecordSearch();
  const activeFilters = listActiveFilters(
    t,
    criteria.filters,
    useFilterOptions(),
  );
  const isSearching = criteria.query.trim() !== '' || activeFilters.length > 0;

  const recordSearch = useCallback(
    () => recordCriteria(criteria),
    [recordCriteria, criteria],
  );
  const setFilters = (filters: SearchFilters) =>
    setCriteria({ ...criteria, filters });
  const resetSearch = () => setCriteria(EMPTY_CRITERIA);
  useHardwareBack(useIsFocused() && isSearching, resetSearch);

  return (
    <Screen>
      <AppBar
        variant="tab"
        title={t('common.tabs.archive')}
        actions={<AccountSwitcher />}
      >
        <SearchBar
          query={criteria.query}
          activeFilters={activeFilters}
          onQueryChange={query => setCriteria({ ...criteria, query })}
          onFiltersChange={setFilters}
          onOpenFilters={filterSheet.open}
          onSubmit={recordSearch}
        />
      </AppBar>
      {isSearching ? (
        <SearchResults
          criteria={criteria}
          onResultUsed={recordSearch}
          onReset={resetSearch}
        />
      ) : (
        <ArchiveOverview onSearch={setCriteria} />
      )}
      {filterSheet.isOpen && (
        <FilterSheet
          onClose={filterSheet.close}
          filters={criteria.filters}
          onApply={filters => {
            setFilters(filters);
            recordCriteria({ ...criteria, filters });
          }}
        />
      )}
    </Screen>
  );
}
