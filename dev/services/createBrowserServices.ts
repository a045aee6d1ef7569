import { getBaseName } from '../../src/services/filePaths';
import type {
  Connectivity,
  DeviceServices,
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
import { DatePicker } from './DatePicker';
import { files } from './files';
import { imageCompressor } from './imageCompressor';
import { createLinks } from './links';
import { PdfView } from './PdfView';
import { pickers } from './pickers';

const CONNECTIVITY_EVENTS = ['online', 'offline', 'storage'];

const secureStore: SecureStore = {
  getItem: async key => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async key => localStorage.removeItem(`secure:${key}`),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && getSwitch('connectivity') === 'online');
    notifyListener();
    CONNECTIVITY_EVENTS.forEach(type =>
      window.addEventListener(type, notifyListener),
    );
    return () =>
      CONNECTIVITY_EVENTS.forEach(type =>
        window.removeEventListener(type, notifyListener),
      );
  },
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
    secureStore,
    keyValueStore: localStorage,
    files,
    connectivity,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    sharing,
    links: createLinks(),
    locale: {
      getPreferredLanguages: () =>
        navigator.languages.map(tag => tag.slice(0, 2)),
    },
    deviceAuthentication: {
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
    crashReporter: { recordError: error => console.error(error) },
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
  };
}
