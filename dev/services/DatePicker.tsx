import { useState } from 'react';

import { DatePickerDialog } from '../../src/components/ui/DatePickerDialog';
import type { DatePickerProps } from '../../src/services/types';

const INPUT_STYLE = { margin: 8, padding: 12, font: 'inherit' };

export function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <DatePickerDialog
      title={title}
      onConfirm={() => onConfirm(date || value)}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </DatePickerDialog>
  );
}
