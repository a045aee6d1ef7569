import { getLocales } from 'react-native-localize';

import type { Locale } from '../types';

export const locale: Locale = {
  getPreferredLanguages: () =>
    getLocales().map(({ languageCode }) => languageCode),
};
