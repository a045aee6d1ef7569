import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DatePickerDialog } from '../../components/ui/DatePickerDialog';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../theme/ThemeProvider';
import { toIsoDate } from '../../utils/dates';
import type { DatePickerProps } from '../types';

const MONDAY = 1;

function parseDateLimits({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the component reopens its dialog on every render. */
function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDateLimits(props),
      mode: 'date',
      value: parseISO(props.value),
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => props.onConfirm(toIsoDate(date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const language = useLanguage();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => parseISO(props.value));
  return (
    <DatePickerDialog
      title={props.title}
      onConfirm={() => props.onConfirm(toIsoDate(date))}
      onCancel={props.onCancel}
    >
      <DateTimePicker
        {...parseDateLimits(props)}
        mode="date"
        display="inline"
        value={date}
        locale={`${language}-CH`}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentGraphic}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </DatePickerDialog>
  );
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
