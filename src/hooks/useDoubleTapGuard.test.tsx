import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '../../test/formActions';
import { renderComponent } from '../../test/renderComponent';
import { ActionSheet } from '../components/ui/ActionSheet';
import { Button } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { navigationRef } from '../navigation/navigationRef';

const onConfirm = jest.fn();

function Example() {
  const [sheet, setSheet] = useState<'confirmation' | 'menu' | null>(null);
  const [label, setLabel] = useState('Pay');
  const [isDisabled, setIsDisabled] = useState(false);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Button
        label="Open confirmation"
        onPress={() => setSheet('confirmation')}
      />
      <Button label="Open menu" onPress={() => setSheet('menu')} />
      <Button label="Show warning" onPress={() => setLabel('Pay anyway')} />
      <Button
        label="Toggle disabled"
        onPress={() => setIsDisabled(!isDisabled)}
      />
      <Button
        isConfirmation
        label={label}
        disabled={isDisabled}
        onPress={onConfirm}
      />
      {sheet === 'confirmation' && (
        <ConfirmSheet
          onClose={closeSheet}
          title="Delete it?"
          confirmLabel="Delete"
          onConfirm={onConfirm}
        />
      )}
      {sheet === 'menu' && (
        <ActionSheet
          onClose={closeSheet}
          title="Menu"
          actions={[
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: onConfirm,
            },
          ]}
        />
      )}
    </>
  );
}

/** Presses the button `name` synchronously, so that no timer runs first. */
function pressImmediately(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  onConfirm.mockClear();
  await renderComponent(<Example />);
  await screen.findByRole('button', { name: 'Pay', disabled: false });
});

it.each(['Open confirmation', 'Open menu'])(
  'ignores a deletion right after "%s"',
  openerName => {
    pressImmediately(openerName);
    pressImmediately('Delete');

    expect(onConfirm).not.toHaveBeenCalled();
  },
);

it('ignores a press right after the label has changed', () => {
  pressImmediately('Show warning');
  pressImmediately('Pay anyway');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a press right after a sheet has uncovered the button', async () => {
  await pressButton('Open confirmation');
  await screen.findByRole('button', { name: 'Delete', disabled: false });

  pressImmediately('Cancel');
  pressImmediately('Pay');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a press right after the button is enabled', () => {
  pressImmediately('Toggle disabled');

  pressImmediately('Toggle disabled');
  pressImmediately('Pay');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('ignores a press right after going back to the screen', () => {
  act(() => navigationRef.dispatch(StackActions.push('Test')));

  act(() => navigationRef.goBack());
  pressImmediately('Pay');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('accepts a press after the delay', async () => {
  await pressButton('Open confirmation');

  await pressButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('exposes a guarded button as disabled', () => {
  pressImmediately('Open confirmation');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('keeps the style of a button when its guard ends', async () => {
  pressImmediately('Open confirmation');
  const guardedStyle = screen.getByRole('button', { name: 'Delete' }).props
    .style;

  const button = await screen.findByRole('button', {
    name: 'Delete',
    disabled: false,
  });

  expect(button.props.style).toEqual(guardedStyle);
});
