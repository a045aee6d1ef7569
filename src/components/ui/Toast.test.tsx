import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useToast } from '../../context/ToastContext';
import { initializeI18n } from '../../i18n/initializeI18n';
import { ToastProvider } from '../../providers/ToastProvider';
import { Button } from './Button';
import { Icon } from './Icon';

interface ExampleProps {
  onUndo: () => void;
}

function Example({ onUndo }: ExampleProps) {
  const { showToast } = useToast();
  return (
    <Button
      label="Archive"
      onPress={() => showToast('Archived', { label: 'Undo', onPress: onUndo })}
    />
  );
}

function showExampleToast(onUndo = jest.fn()) {
  render(<Example onUndo={onUndo} />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Archive' }));
}

jest.useFakeTimers();

beforeAll(() => initializeI18n('en'));

it('announces its message to screen readers', () => {
  showExampleToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Archived',
  );
});

it('disappears after four seconds', () => {
  showExampleToast();

  act(() => jest.advanceTimersByTime(3999));
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Archived')).toBeNull();
});

it('runs its action and disappears', () => {
  const onUndo = jest.fn();
  showExampleToast(onUndo);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Archived')).toBeNull();
});

it.each([
  ['showToast', 'checkmark-circle'],
  ['showInfoToast', 'information-circle'],
  ['showErrorToast', 'alert-circle'],
] as const)('gives a message of %s the icon %s', (functionName, iconName) => {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });

  act(() => result.current[functionName]('Message'));

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe(iconName);
});

it('stays above an action bar that the keyboard has lifted', () => {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });

  act(() => {
    result.current.registerBottomBar(80);
    result.current.showToast('Message');
  });

  // The keyboard lifts the view by its height, less `offset.opened`.
  const { style, offset } =
    screen.UNSAFE_getAllByType(KeyboardStickyView)[0].props;
  const distanceFromKeyboard =
    StyleSheet.flatten(style).bottom - (offset?.opened ?? 0);
  expect(distanceFromKeyboard).toBe(80);
});
