import { render, screen } from '@testing-library/react-native';

import { initializeI18n } from '../../i18n/initializeI18n';
import { BaseTextInput } from './BaseTextInput';

beforeAll(() => initializeI18n('fr'));

it.each([
  ['next', 'Suivant'],
  ['done', 'Terminé'],
  [undefined, undefined],
] as const)(
  'labels the return key %s of a number pad as %s',
  (returnKeyType, expected) => {
    render(
      <BaseTextInput
        aria-label="NPA"
        inputMode="numeric"
        returnKeyType={returnKeyType}
      />,
    );

    expect(
      screen.getByLabelText('NPA').props.inputAccessoryViewButtonLabel,
    ).toBe(expected);
  },
);
