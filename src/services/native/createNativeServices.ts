import Clipboard from '@react-native-clipboard/clipboard';

import type { CrashReporter, DeviceServices } from '../types';
import { cameraPermission } from './cameraPermission';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { files, initializeFiles } from './files';
import { haptics } from './haptics';
import { imageCompressor } from './imageCompressor';
import { createKeyValueStore } from './keyValueStore';
import { links } from './links';
import { locale } from './locale';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export async function createNativeServices(
  apiUrl: string,
  crashReporter: CrashReporter,
): Promise<DeviceServices> {
  await initializeFiles();
  return {
    apiUrl,
    secureStore,
    keyValueStore: await createKeyValueStore(secureStore),
    files,
    connectivity: createConnectivity(),
    clipboard: { copyText: text => Clipboard.setString(text) },
    sharing,
    links,
    locale,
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
