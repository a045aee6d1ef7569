import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateField } from '../../components/forms/FormFields';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FieldRow } from '../../components/ui/FieldRow';
import { spacing } from '../../theme/tokens';
import { getToday, getYear, parseTypedDate } from '../../utils/dates';
import {
  listPeriodPresets,
  listQuarterPresets,
  type DatePreset,
} from './datePresets';
import type { FilterFormValues } from './filterForm';

/** Sets `dateFrom` and `dateTo` in the filter form. */
export function DateRangeFilter() {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<FilterFormValues>();
  const [dateFrom, dateTo] = useWatch({
    control,
    name: ['dateFrom', 'dateTo'],
  });
  const today = getToday();
  const periods = listPeriodPresets(t, today);
  const latestQuarters = listQuarterPresets(t, today, null);
  const isSelected = ({ start, end }: DatePreset) =>
    dateFrom === start && dateTo === end;
  // The quarters follow the chosen year, but do not move when one of the latest is chosen.
  const quarters =
    parseTypedDate(dateFrom) && !latestQuarters.some(isSelected)
      ? listQuarterPresets(t, today, getYear(dateFrom))
      : latestQuarters;

  function setRange(start: string, end: string) {
    setValue('dateFrom', start);
    setValue('dateTo', end);
    clearErrors(['dateFrom', 'dateTo']);
  }

  function renderPreset(preset: DatePreset) {
    return (
      <Chip
        key={preset.label}
        label={preset.label}
        isSelected={isSelected(preset)}
        onPress={() =>
          isSelected(preset)
            ? setRange('', '')
            : setRange(preset.start, preset.end)
        }
      />
    );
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
      <ChipGroup>{periods.map(renderPreset)}</ChipGroup>
      <ChipGroup>{quarters.map(renderPreset)}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
