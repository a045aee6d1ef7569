import { usePartners, useSenders } from '../../api/partners';
import { useTags } from '../../api/tags';
import type { FilterOptions } from './searchFilters';

export function useFilterOptions(): FilterOptions {
  const { data: tags } = useTags();
  const { data: partners } = usePartners();
  const { data: senders } = useSenders();

  return {
    tags: tags ?? [],
    partners: partners ?? [],
    senders: senders ?? [],
    isComplete: Boolean(tags && partners && senders),
  };
}
