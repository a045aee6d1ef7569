import Clipboard from '@react-native-clipboard/clipboard';

import type { CrashReporter, DeviceServices } from '../types';
import { appLock } from './appLock';
import { cameraPermission } from './cameraPermission';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { getDeviceName } from './deviceName';
import { files, initializeFiles } from './files';
import { haptics } from './haptics';
import { imageCompressor } from './imageCompressor';
import { createKeyValueStore } from './keyValueStore';
import { links } from './links';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { secureStore } from './secureStore';
import { createSharedFiles } from './sharedFiles';
import { sharing } from './sharing';
import { WindowOverlay } from './WindowOverlay';

export async function createNativeServices(
  apiUrl: string,
  crashReporter: CrashReporter,
): Promise<DeviceServices> {
  await initializeFiles();
  return {
    apiUrl,
    deviceName: getDeviceName(),
    secureStore,
    keyValueStore: await createKeyValueStore(secureStore),
    files,
    connectivity: createConnectivity(),
    clipboard: { copyText: text => Clipboard.setString(text) },
    sharing,
    links,
    locale,
    deviceAuthentication,
    appLock,
    notifications: createNotifications(crashReporter),
    sharedFiles: createSharedFiles(crashReporter),
    haptics,
    crashReporter,
    pickers,
    cameraPermission,
    imageCompressor,
    CameraView,
    PdfView,
    DatePicker,
    WindowOverlay,
  };
}
