// Checks the native settings and the library code that the app relies on and that no test executes.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const LANGUAGES = ['de', 'en', 'fr', 'it'];
const INFO_PLIST = 'ios/Couvert/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/ch/couvert/app';

const PROJECT_SETTINGS = [
  ['ios/Podfile', /ENV\['RCT_USE_PREBUILT_RNCORE'\] = '0'/],
  [INFO_PLIST, /<key>ITSAppUsesNonExemptEncryption<\/key>/],
  [INFO_PLIST, /<key>NSMicrophoneUsageDescription<\/key>/],
  ['ios/Couvert.xcodeproj/project.pbxproj', /export SOURCEMAP_FILE=/],
  [INFO_PLIST, /<key>CFBundleDocumentTypes<\/key>/],
  [INFO_PLIST, /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/],
  [MANIFEST, /configChanges="[^"]*fontScale/],
  [MANIFEST, /action\.SEND"[^]*action\.SEND_MULTIPLE"/],
  [MANIFEST, /mimeType="text\/plain"/],
  ...['values', 'values-de', 'values-fr', 'values-it'].map(directory => [
    `android/app/src/main/res/${directory}/strings.xml`,
    /name="share_without_file"/,
  ]),
  [MANIFEST, /SCHEDULE_EXACT_ALARM" tools:node="remove"/],
  [`${KOTLIN_DIRECTORY}/MainApplication.kt`, /add\(AppLockPackage\(\)\)/],
  [`${KOTLIN_DIRECTORY}/SharedFiles.kt`, /"couvert\/shared"[^]*-descriptor"/],
  [`${KOTLIN_DIRECTORY}/SharedFiles.kt`, /"sharedFilesReceived"/],
];

/** Each entry has a file below node_modules, a text in it, and the file that relies on that text. */
const LIBRARY_ASSUMPTIONS = [
  [
    'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt',
    'super.write(data, offset, byteCount)',
    'src/api/uploads.ts',
  ],
  [
    'react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageBase.kt',
    'Authentication tag verification failed',
    'src/services/native/secureStore.ts',
  ],
  [
    'react-native-keychain/ios/RNKeychainManager/RNKeychainManager.mm',
    'Unable to decode the provided data',
    'src/services/native/secureStore.ts',
  ],
  [
    'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    '"rn_image_picker_lib_temp_"',
    'src/services/native/files.ts',
  ],
  [
    'react-native-pdf/android/build.gradle',
    'com.github.zacharee:AndroidPdfViewer:4.0.1',
    'the patch of react-native-pdf',
  ],
  [
    'react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java',
    'RenderingBarrier.stopRendering',
    'src/services/native/PdfView.tsx',
  ],
  [
    'react-native-notify-kit/android/src/main/java/app/notifee/core/Notifee.java',
    'intent.hasExtra("notification")',
    'MainActivity.kt',
  ],
  [
    'react-native-notify-kit/android/src/main/java/app/notifee/core/NotificationManager.java',
    'TextUtils.fromHtml(notificationModel.getBody())',
    'src/services/native/notifications.ts',
  ],
];

function checkPermissionTexts() {
  const keys = readFileSync(INFO_PLIST, 'utf8').match(/NS\w+UsageDescription/g);
  for (const language of LANGUAGES) {
    const path = `ios/Couvert/${language}.lproj/InfoPlist.strings`;
    const texts = readFileSync(path, 'utf8');
    for (const key of keys) {
      assert(texts.includes(`"${key}" = `), `${path} lacks ${key}`);
    }
  }
}

export function checkNativeSources() {
  for (const [path, pattern] of PROJECT_SETTINGS) {
    assert(
      pattern.test(readFileSync(path, 'utf8')),
      `${path} does not match ${pattern}`,
    );
  }
  checkPermissionTexts();
  for (const [path, text, dependent] of LIBRARY_ASSUMPTIONS) {
    assert(
      readFileSync(`node_modules/${path}`, 'utf8').includes(text),
      `${path} lacks "${text}", on which ${dependent} relies`,
    );
  }
  console.log('The native settings and the library sources are as expected');
}
