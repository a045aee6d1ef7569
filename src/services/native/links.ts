import { Linking } from 'react-native';

import type { Links } from '../types';

export const links: Links = {
  prefix: 'couvert://',
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openInBrowser: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
