import type { TFunction } from 'i18next';

import type { Schemas } from '../../../api/types';
import { SELECTABLE_CATEGORIES } from '../../../components/documents/CategoryChips';
import { formatDate } from '../../../utils/dates';

const CATEGORIES = [...SELECTABLE_CATEGORIES, 'invoice'] as const;

export function formatDetail(
  t: TFunction,
  field: Schemas['DetailChange']['field'],
  value: string | number | null,
): string {
  if (value === null) {
    return t('details.noValue');
  }
  if (field === 'documentDate' || field === 'deadline') {
    return formatDate(String(value));
  }
  const category =
    field === 'category' && CATEGORIES.find(name => name === value);
  return category ? t(`details.categories.${category}`) : String(value);
}
