import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RepeatInterval } from '../../../api/repeats';
import { FormDateField } from '../../../components/forms/FormFields';
import { AppText } from '../../../components/ui/AppText';
import { FieldRow } from '../../../components/ui/FieldRow';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatDate, getToday } from '../../../utils/dates';
import { listLaterDueDates } from './repeatDates';
import { isIsoDate, type RepeatForm } from './useRepeatForm';

const INTERVALS: RepeatInterval[] = ['monthly', 'quarterly', 'yearly'];

interface RepeatFieldsProps {
  form: RepeatForm;
  /** The day of the month on which the invoice or the repeat is due so far. */
  dayOfMonth: number;
  onIntervalChange?: (interval: RepeatInterval) => void;
}

export function RepeatFields({
  form,
  dayOfMonth,
  onIntervalChange,
}: RepeatFieldsProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { control } = form;
  const [interval, nextDueDate, endDate] = useWatch({
    control,
    name: ['interval', 'nextDueDate', 'endDate'],
  });

  function selectInterval(value: RepeatInterval) {
    form.setValue('interval', value, { shouldDirty: true });
    onIntervalChange?.(value);
  }

  const dateFields = [
    <FormDateField
      key="nextDueDate"
      control={control}
      name="nextDueDate"
      label={t('repeats.nextDueDate')}
      minimumDate={getToday()}
    />,
    <FormDateField
      key="endDate"
      control={control}
      name="endDate"
      label={t('repeats.endDate')}
      placeholder={t('repeats.noEnd')}
      minimumDate={getToday()}
    />,
  ];

  return (
    <>
      <SegmentedControl
        label={t('repeats.title')}
        options={INTERVALS.map(value => ({
          value,
          label: t(`repeats.intervals.${value}`),
        }))}
        value={interval}
        onChange={selectInterval}
      />
      <View style={styles.dates}>
        {isNarrow ? dateFields : <FieldRow>{dateFields}</FieldRow>}
        {isIsoDate(nextDueDate) && (
          <AppText variant="caption" color="tertiary">
            {describeLaterDates(
              listLaterDueDates(nextDueDate, interval, dayOfMonth),
              endDate,
              t,
            )}
          </AppText>
        )}
      </View>
    </>
  );
}

export function RepeatNotice() {
  const { t } = useTranslation();
  return (
    <InlineAlert
      title={t('repeats.notice.title')}
      message={t('repeats.notice.body')}
    />
  );
}

function describeLaterDates(dates: string[], endDate: string, t: TFunction) {
  const texts = dates
    .filter(date => !isIsoDate(endDate) || date <= endDate)
    .map(formatDate);
  if (texts.length === 0) {
    return t('repeats.preview.none');
  }
  return texts.length < dates.length
    ? t('repeats.preview.last', { dates: texts.join(', ') })
    : t('repeats.preview.continued', { dates: texts.slice(0, -1).join(', ') });
}

const styles = StyleSheet.create({
  dates: { gap: spacing.sm },
});
