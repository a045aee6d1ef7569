import { screen } from '@testing-library/react-native';
import { CHALLENGE } from '../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { addCalendarDays, formatDate, getToday } from '../../utils/dates';

function renderRegister() {
  return renderApp({ signedIn: false, route: ['Register'] });
}

async function submitValidForm() {
  await fillFields({
    'Full name': ' Lena Brändli ',
    'Date of birth': '14.3.1988',
    'Private address in Switzerland': 'Lindmattweg 12',
    Postcode: '8045 ',
    Town: 'Zürich',
    'E-mail': 'lena@braendli.example',
    Password: 'long password',
  });
  await pressButton('Create account');
}

it('sends the normalised form with the app language', async () => {
  const { server } = await renderRegister();
  server.respond('post', '/auth/register', CHALLENGE);

  await submitValidForm();

  await screen.findByText('Enter your sign-in code');
  expect(server.getRequests('post', '/auth/register')[0].body).toEqual({
    name: 'Lena Brändli',
    birthDate: '1988-03-14',
    address: { street: 'Lindmattweg 12', postcode: '8045', town: 'Zürich' },
    email: 'lena@braendli.example',
    password: 'long password',
    language: 'en',
    clientId: expect.any(String),
  });
});

it.each([
  ['Full name', '   ', 'Fill in this field'],
  ['Date of birth', '31.02.1988', 'Enter your date of birth as DD.MM.YYYY'],
  ['Date of birth', '01.01.2999', 'Enter your date of birth as DD.MM.YYYY'],
  ['Postcode', '804', 'Enter 4 digits'],
  ['E-mail', 'lena@braendli', 'Enter a valid e-mail address'],
  ['Password', '123456789', 'Use at least 10 characters'],
])('rejects %s "%s" on blur', async (label, value, message) => {
  await renderRegister();

  await fillFields({ [label]: value });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('rejects a person under 16', async () => {
  await renderRegister();

  await fillFields({
    'Date of birth': formatDate(addCalendarDays(getToday(), -16 * 365)),
  });

  expect(
    await screen.findByText('You must be at least 16 years old'),
  ).toBeOnTheScreen();
});

it('sends no empty form', async () => {
  const { server } = await renderRegister();

  await pressButton('Create account');

  await screen.findByText('Enter 4 digits');
  expect(server.getRequests('post', '/auth/register')).toEqual([]);
});

it('shows a server error on its nested field', async () => {
  const { server } = await renderRegister();
  server.fail('post', '/auth/register', 422, 'invalid_input', {
    'address.town': 'too_long',
  });

  await submitValidForm();

  await screen.findByText('This is too long');
  expect(screen.getByLabelText('Town')).toHaveProp(
    'accessibilityHint',
    'This is too long',
  );
});

it('asks before discarding typed text', async () => {
  await renderRegister();
  await fillFields({ 'Full name': 'Lena' });

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Discard/ }),
  ).toBeOnTheScreen();
});
