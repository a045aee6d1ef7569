import { ScanScreen } from '../screens/scan/ScanScreen';
import { UploadScreen } from '../screens/scan/UploadScreen';
import type { PickerKind } from '../screens/scan/useFileSelection';
import { Stack } from './stack';

export type ScanParamList = {
  Scan: undefined;
  /** With `isShared`, Upload starts with the files that another app has shared. */
  Upload: { picker: PickerKind; isShared?: boolean };
};

export const scanScreens = (
  <Stack.Group>
    {/* Not a native modal: on iOS, that would cover the sheets and toasts. */}
    <Stack.Screen
      name="Scan"
      component={ScanScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="Upload" component={UploadScreen} />
  </Stack.Group>
);
