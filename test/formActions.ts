import { screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each field, found by its label, and leaves the field. */
export async function fillFields(
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
