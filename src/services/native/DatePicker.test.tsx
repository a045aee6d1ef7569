import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function openPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <DatePicker title="Due date" value="2027-01-09" {...handlers} />,
  );
  return handlers;
}

function getAndroidDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

async function confirmDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } };
  if (Platform.OS === 'android') {
    getAndroidDialog().onValueChange?.(event, date);
  } else {
    act(() =>
      screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(event, date),
    );
    await pressButton('Done');
  }
}

async function cancelPicker() {
  if (Platform.OS === 'android') {
    getAndroidDialog().onDismiss?.();
  } else {
    await pressButton('Cancel');
  }
}

it("confirms the selected day in the phone's time zone", async () => {
  const { onConfirm } = await openPicker();

  await confirmDate(new Date(2027, 1, 28, 0, 0));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-28');
});

it('reports a cancellation', async () => {
  const { onCancel } = await openPicker();

  await cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
