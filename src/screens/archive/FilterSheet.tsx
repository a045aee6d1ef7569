import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchFilters } from '../../api/search';
import { CategoryChips } from '../../components/documents/CategoryChips';
import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SheetFooter } from '../../components/ui/SheetFooter';
import { spacing } from '../../theme/tokens';
import { DateRangeFilter } from './DateRangeFilter';
import { filterSchema, toFormValues, TYPE_CHOICES } from './filterForm';
import { SenderFilter } from './SenderFilter';
import { TagFilter } from './TagFilter';

interface FilterSheetProps extends SheetProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
}

export function FilterSheet(props: FilterSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet onClose={props.onClose} title={t('archive.filter.title')}>
      <FilterForm {...props} />
    </BottomSheet>
  );
}

function FilterForm({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(filterSchema),
    mode: 'onTouched',
    defaultValues: toFormValues(filters),
  });
  const { field: tagIds } = useController({
    control: form.control,
    name: 'tagIds',
  });
  const { field: type } = useController({
    control: form.control,
    name: 'type',
  });
  const { field: category } = useController({
    control: form.control,
    name: 'category',
  });

  // An invoice has no other category, so the two filters exclude each other.
  function selectType(value: typeof type.value) {
    type.onChange(value);
    if (value === 'invoice') {
      category.onChange(null);
    }
  }

  function selectCategory(value: typeof category.value) {
    category.onChange(value);
    if (type.value === 'invoice') {
      type.onChange('all');
    }
  }

  const applyFilters = form.handleSubmit(values => {
    onClose();
    onApply(values);
  });

  return (
    <FormProvider {...form}>
      <TagFilter selectedIds={tagIds.value} onChange={tagIds.onChange} />
      <SenderFilter />
      <DateRangeFilter />
      <Field label={t('archive.filter.type')}>
        <SegmentedControl
          label={t('archive.filter.type')}
          options={TYPE_CHOICES.map(value => ({
            value,
            label: t(`archive.filter.types.${value}`),
          }))}
          value={type.value}
          onChange={selectType}
        />
      </Field>
      <Field label={t('details.fields.category')}>
        <CategoryChips value={category.value} onChange={selectCategory} />
      </Field>
      <SheetFooter>
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={t('archive.filter.reset')}
            onPress={() => form.reset(toFormValues({}))}
            style={styles.resetButton}
          />
          <Button
            label={t('archive.filter.submit')}
            onPress={applyFilters}
            style={styles.submitButton}
          />
        </View>
      </SheetFooter>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  resetButton: { flexGrow: 1 },
  submitButton: { flexGrow: 3 },
});
