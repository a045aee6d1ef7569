import Share from 'react-native-share';

import type { Sharing } from '../types';
import { files } from './files';

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: files.getUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
