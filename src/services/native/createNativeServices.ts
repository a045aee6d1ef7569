import Clipboard from '@react-native-clipboard/clipboard';
import { getLocales } from 'react-native-localize';

import type { DeviceServices } from '../types';
import { cameraPermission } from './cameraPermission';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { files, initializeFiles } from './files';
import { haptics } from './haptics';
import { imageCompressor } from './imageCompressor';
import { createKeyValueStore } from './keyValueStore';
import { links } from './links';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export async function createNativeServices(
  apiUrl: string,
): Promise<DeviceServices> {
  const crashReporter = createCrashReporter();
  await initializeFiles();
  return {
    apiUrl,
    secureStore,
    keyValueStore: await createKeyValueStore(secureStore, crashReporter),
    files,
    connectivity: createConnectivity(),
    clipboard: { copyText: text => Clipboard.setString(text) },
    sharing,
    links,
    locale: {
      getPreferredLanguages: () =>
        getLocales().map(({ languageCode }) => languageCode),
    },
    deviceAuthentication,
    haptics,
    crashReporter,
    pickers,
    cameraPermission,
    imageCompressor,
    CameraView,
    PdfView,
    DatePicker,
  };
}
