import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it('ignores presses while pending', async () => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} isPending />);

  await userEvent.press(
    screen.getByRole('button', { name: 'Pay', busy: true }),
  );

  expect(onPress).not.toHaveBeenCalled();
});
