import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it.each([
  ['Terms of use', 'terms'],
  ['Privacy notice', 'privacy'],
])('opens "%s" from the registration', async (name, page) => {
  const { services, user } = await renderApp({
    signedIn: false,
    route: ['Register'],
  });

  await user.press(await screen.findByRole('link', { name }));

  expect(services.links.openInBrowser).toHaveBeenCalledWith(
    `https://api.couvert.test/web/${page}?language=en`,
  );
});
