import type { TFunction } from 'i18next';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateField } from '../../components/forms/FormFields';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FieldRow } from '../../components/ui/FieldRow';
import { spacing } from '../../theme/tokens';
import { addCalendarDays, getToday, getYear } from '../../utils/dates';
import type { FilterFormValues } from './filterForm';

/** Sets `dateFrom` and `dateTo` in the filter form. */
export function DateRangeFilter() {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<FilterFormValues>();
  const [dateFrom, dateTo] = useWatch({
    control,
    name: ['dateFrom', 'dateTo'],
  });

  function setRange(start: string, end: string) {
    setValue('dateFrom', start);
    setValue('dateTo', end);
    clearErrors(['dateFrom', 'dateTo']);
  }

  return (
    <View style={styles.container}>
      <FieldRow>
        <FormDateField
          control={control}
          name="dateFrom"
          label={t('archive.filter.dateFrom')}
        />
        <FormDateField
          control={control}
          name="dateTo"
          label={t('archive.filter.dateTo')}
        />
      </FieldRow>
      <ChipGroup>
        {listPresets(t).map(({ label, start, end }) => {
          const isSelected = dateFrom === start && dateTo === end;
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() =>
                isSelected ? setRange('', '') : setRange(start, end)
              }
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

function listPresets(t: TFunction) {
  const today = getToday();
  const currentYear = getYear(today);

  return [
    {
      label: t('archive.filter.last30Days'),
      start: addCalendarDays(today, -29),
      end: today,
    },
    ...[currentYear, currentYear - 1, currentYear - 2].map(year => ({
      label: String(year),
      start: `${year}-01-01`,
      end: `${year}-12-31`,
    })),
  ];
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
