import { z } from 'zod';

import type { SearchFilters } from '../../api/search';
import { SELECTABLE_CATEGORIES } from '../../components/documents/CategoryChips';
import { optionalDateSchema } from '../../components/forms/fieldSchemas';
import { createValidationMessage } from '../../i18n/validationMessage';

export const TYPE_CHOICES = ['all', 'invoice', 'other'] as const;

export const filterSchema = z
  .object({
    tagIds: z.array(z.string()),
    partnerId: z.string().nullable(),
    senderKey: z.string().nullable(),
    dateFrom: optionalDateSchema,
    dateTo: optionalDateSchema,
    category: z.enum(SELECTABLE_CATEGORIES).nullable(),
    type: z
      .enum(TYPE_CHOICES)
      .transform(type => (type === 'all' ? null : type)),
  })
  .refine(
    ({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo,
    {
      path: ['dateTo'],
      when: payload => payload.issues.length === 0,
      ...createValidationMessage('archive.filter.invalidRange'),
    },
  );

export type FilterFormValues = z.input<typeof filterSchema>;

export function toFormValues(filters: SearchFilters): FilterFormValues {
  return {
    tagIds: filters.tagIds ?? [],
    partnerId: filters.partnerId ?? null,
    senderKey: filters.senderKey ?? null,
    dateFrom: filters.dateFrom ?? '',
    dateTo: filters.dateTo ?? '',
    category:
      filters.category === 'invoice' ? null : (filters.category ?? null),
    type: filters.type ?? 'all',
  };
}
