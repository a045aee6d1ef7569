import type { TFunction } from 'i18next';

import type { Partner, Sender } from '../../api/partners';
import type { SearchFilters } from '../../api/search';
import type { TagReference } from '../../api/tags';
import { formatDate } from '../../utils/dates';

export interface ActiveFilter {
  key: string;
  label: string;
  /** The filters that remain when this one is removed. */
  remainingFilters: SearchFilters;
}

export interface FilterOptions {
  tags: TagReference[];
  partners: Partner[];
  senders: Sender[];
  /** Whether all three lists have loaded. */
  isComplete: boolean;
}

/** Describes each condition of `filters`. The date range is one condition. */
export function listActiveFilters(
  t: TFunction,
  filters: SearchFilters,
  { tags, partners, senders, isComplete }: FilterOptions,
): ActiveFilter[] {
  const { tagIds = [], partnerId, senderKey, type, category } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(
    key: string,
    label: string | undefined,
    reset: SearchFilters,
  ) {
    activeFilters.push({
      key,
      label: label ?? (isComplete ? t('archive.filter.deletedValue') : '…'),
      remainingFilters: { ...filters, ...reset },
    });
  }

  for (const tagId of tagIds) {
    addFilter(tagId, tags.find(tag => tag.id === tagId)?.name, {
      tagIds: tagIds.filter(id => id !== tagId),
    });
  }
  if (partnerId) {
    addFilter(
      'partner',
      partners.find(partner => partner.id === partnerId)?.name,
      { partnerId: null },
    );
  }
  if (senderKey) {
    addFilter(
      'sender',
      senders.find(sender => sender.key === senderKey)?.name,
      { senderKey: null },
    );
  }
  const dateRange = formatDateRange(t, filters);
  if (dateRange) {
    addFilter('dates', dateRange, { dateFrom: null, dateTo: null });
  }
  if (type) {
    addFilter('type', t(`archive.filter.types.${type}`), { type: null });
  }
  if (category) {
    addFilter('category', t(`details.categories.${category}`), {
      category: null,
    });
  }
  return activeFilters;
}

function formatDateRange(
  t: TFunction,
  { dateFrom, dateTo }: SearchFilters,
): string | null {
  if (dateFrom && dateTo) {
    return `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
  }
  if (dateFrom) {
    return t('archive.filter.since', { date: formatDate(dateFrom) });
  }
  return dateTo
    ? t('archive.filter.until', { date: formatDate(dateTo) })
    : null;
}
