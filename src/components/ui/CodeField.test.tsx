import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeField } from './CodeField';

function renderCodeField() {
  const onComplete = jest.fn();
  function CodeFieldHarness() {
    const [code, setCode] = useState('');
    return (
      <CodeField
        label="Code"
        value={code}
        onChangeText={setCode}
        onComplete={onComplete}
      />
    );
  }
  render(<CodeFieldHarness />);
  return { onComplete, input: screen.getByLabelText('Code') };
}

it('does not complete before the last digit', async () => {
  const { input, onComplete } = renderCodeField();

  await userEvent.type(input, '48271');

  expect(onComplete).not.toHaveBeenCalled();
});

it('completes once when more than six digits are typed', async () => {
  const { input, onComplete } = renderCodeField();

  await userEvent.type(input, '4827139');

  expect(onComplete.mock.calls).toEqual([['482713']]);
});

it('accepts a pasted code with spaces', async () => {
  const { input, onComplete } = renderCodeField();

  await userEvent.paste(input, ' 482 713 ');

  expect(onComplete).toHaveBeenCalledWith('482713');
});
