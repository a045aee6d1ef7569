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
import { useSelection } from '../../hooks/useSelection';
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
  const selection = useSelection();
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
  function startSearch(newCriteria: SearchCriteria) {
    selection.endSelection();
    setCriteria(newCriteria);
  }
  const resetSearch = () => startSearch(EMPTY_CRITERIA);
  useHardwareBack(
    useIsFocused() && isSearching && !selection.selectedIds,
    resetSearch,
  );

  return (
    <Screen>
      {/* In selection mode, the list renders its own bar. */}
      {!selection.selectedIds && (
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
      )}
      {isSearching ? (
        <SearchResults
          criteria={criteria}
          selection={selection}
          onResultUsed={recordSearch}
          onReset={resetSearch}
        />
      ) : (
        <ArchiveOverview selection={selection} onSearch={startSearch} />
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
