import { Linking } from 'react-native';

import { links } from './links';

it('has no initial URL after a launch from the icon', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});

it('passes on a link that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitLink({ url: 'couvert://invitation/abc' });

  expect(listener).toHaveBeenCalledWith('couvert://invitation/abc');
});

it('rejects on a phone without a browser', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(links.openInBrowser('https://bank.example')).rejects.toThrow(
    'Could not open URL',
  );
});
