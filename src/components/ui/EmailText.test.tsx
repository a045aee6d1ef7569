import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { EmailText } from './EmailText';

const EMAIL = 'lena.braendli.k7m2x9@mein-postfach.couvert.example';

it('keeps the domain on one line', async () => {
  await renderComponent(<EmailText email={EMAIL} />);

  expect(await screen.findByText('@mein-postfach.couvert.example')).toHaveProp(
    'numberOfLines',
    1,
  );
});

it.each([EMAIL, '.first..second@mail.example', '"a@b"@mail.example'])(
  'shows every character of %s',
  async email => {
    await renderComponent(<EmailText email={email} />);

    expect(await screen.findByLabelText(email)).toHaveTextContent(email);
  },
);
