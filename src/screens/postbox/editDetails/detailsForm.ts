import { z } from 'zod';

import type { DocumentSummary } from '../../../api/documents';
import { SELECTABLE_CATEGORIES } from '../../../components/documents/CategoryChips';
import {
  optionalDateSchema,
  requiredTextSchema,
} from '../../../components/forms/fieldSchemas';
import { createValidationMessage } from '../../../i18n/validationMessage';

const YEAR_PREFIX = /^(19|20)\d\d\b/;

const detailDateSchema = optionalDateSchema.refine(
  date => date === null || YEAR_PREFIX.test(date),
  createValidationMessage('archive.filter.invalidDate'),
);

export const detailsSchema = z.object({
  title: requiredTextSchema,
  senderName: z.string().transform(text => text.trim() || null),
  documentDate: detailDateSchema,
  category: z.enum(SELECTABLE_CATEGORIES).nullable(),
  taxYear: z
    .string()
    .regex(/^((19|20)\d\d)?$/, createValidationMessage('details.invalidYear'))
    .transform(text => (text ? Number(text) : null)),
  deadline: detailDateSchema,
});

export type DetailsFormValues = z.input<typeof detailsSchema>;
export type Details = z.output<typeof detailsSchema>;

export function getDetails(document: DocumentSummary): Details {
  const { title, senderName, documentDate, category, taxYear, deadline } =
    document;
  return {
    title,
    senderName,
    documentDate,
    category: category === 'invoice' ? null : category,
    taxYear,
    deadline,
  };
}

export function toFormValues(details: Details): DetailsFormValues {
  return {
    ...details,
    senderName: details.senderName ?? '',
    documentDate: details.documentDate ?? '',
    taxYear: details.taxYear?.toString() ?? '',
    deadline: details.deadline ?? '',
  };
}
