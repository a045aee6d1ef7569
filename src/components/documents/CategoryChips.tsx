import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

/** `invoice` is absent: a document has that category while it has an invoice. */
export const SELECTABLE_CATEGORIES = [
  'letter',
  'contract',
  'statement',
  'receipt',
  'certificate',
] as const;

export type SelectableCategory = (typeof SELECTABLE_CATEGORIES)[number];

interface CategoryChipsProps {
  value: SelectableCategory | null;
  onChange: (category: SelectableCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();

  return (
    <ChipGroup>
      {SELECTABLE_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`details.categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </ChipGroup>
  );
}
