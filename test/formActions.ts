import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each field, found by its label, and leaves the field. */
export async function fillFields(
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}

/** Enters `code` without leaving the field, which the automatic submission can unmount. */
export async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** Presses the button `name` once it is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}
