import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useIsContentHidden } from '../../context/AppLockContext';
import { useServices } from '../../context/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate, getToday, parseTypedDate } from '../../utils/dates';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface DateFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** An ISO date, or the typed text while that is empty or not a valid date. */
  value: string;
  onChange: (value: string) => void;
  /** The limits apply to the picker. The form validates typed dates. */
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  onBlur,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const isContentHidden = useIsContentHidden();
  const picker = useDisclosure();
  const [typedText, setTypedText] = useState('');

  const isoDate = parseTypedDate(value);
  const formattedText = isoDate ? formatDate(isoDate) : value;
  // "1.1.20" is already a valid date. Reformatting it would prevent typing "1.1.2027".
  const isTyping = isoDate !== null && parseTypedDate(typedText) === isoDate;

  function handleChangeText(text: string) {
    setTypedText(text);
    onChange(parseTypedDate(text) ?? text);
  }

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function confirmDate(date: string) {
    picker.close();
    onChange(date);
  }

  return (
    <>
      <TextField
        value={isTyping ? typedText : formattedText}
        onChangeText={handleChangeText}
        onBlur={event => {
          setTypedText('');
          onBlur?.(event);
        }}
        placeholder={t('controls.datePlaceholder')}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="done"
        trailing={
          <IconButton
            icon="calendar-outline"
            iconSize={20}
            color="tertiary"
            label={t('controls.openCalendar')}
            accessibilityHint={fieldProps.label}
            onPress={openPicker}
          />
        }
        {...fieldProps}
      />
      {/* A native dialog would stay above the lock screen. */}
      {picker.isOpen && !isContentHidden && (
        <DatePicker
          title={fieldProps.label}
          value={isoDate ?? maximumDate ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
