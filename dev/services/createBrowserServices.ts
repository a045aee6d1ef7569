import { Fragment } from 'react';

import { getBaseName } from '../../src/services/filePaths';
import type {
  CrashReporter,
  DeviceServices,
  Locale,
  SecureStore,
  Sharing,
} from '../../src/services/types';
import {
  AUTHENTICATION_MARK,
  getSwitch,
  HAPTICS_MARK,
  setSwitch,
  subscribeToSwitches,
} from '../deviceSwitches';
import { getBlobUri, loadBlobs } from './blobStore';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { imageCompressor } from './imageCompressor';
import { createLinks } from './links';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { createSharedFiles } from './sharedFiles';

const secureStore: SecureStore = {
  async getItem(key) {
    if (getSwitch('keychain') === 'fails') {
      throw new Error('The keychain is not available');
    }
    return localStorage.getItem(`secure:${key}`);
  },
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async key => localStorage.removeItem(`secure:${key}`),
};

export const locale: Locale = {
  getPreferredLanguages: () => navigator.languages.map(tag => tag.slice(0, 2)),
};

export const crashReporter: CrashReporter = {
  recordError: error => console.error(error),
};

const sharing: Sharing = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = getBlobUri(path);
    link.download = getBaseName(path);
    link.click();
  },
};

export async function createBrowserServices(): Promise<DeviceServices> {
  await loadBlobs();
  await files.deletePath('temporary');
  return {
    apiUrl: import.meta.env.API_URL,
    deviceName: 'iPhone',
    secureStore,
    keyValueStore: localStorage,
    files,
    connectivity: createConnectivity(),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    sharing,
    links: createLinks(),
    locale,
    appLock: {
      getUptimeMs: () => performance.now(),
      // A browser has no app switcher, and the app renders its own cover.
      setAppSwitcherCovered() {},
    },
    notifications,
    sharedFiles: createSharedFiles(),
    deviceAuthentication: {
      getMethod: async () => 'faceId',
      authenticateUser: async () => {
        performance.mark(AUTHENTICATION_MARK);
        return getSwitch('deviceAuthentication') === 'succeeds';
      },
    },
    haptics: {
      playFeedback(feedback) {
        performance.mark(HAPTICS_MARK, { detail: feedback });
      },
    },
    crashReporter,
    pickers,
    cameraPermission: {
      getStatus: () => getSwitch('cameraPermission'),
      requestPermission: async () => setSwitch('cameraPermission', 'granted'),
      subscribe: subscribeToSwitches,
    },
    imageCompressor,
    CameraView,
    PdfView,
    DatePicker,
    WindowOverlay: Fragment,
  };
}
