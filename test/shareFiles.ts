import { act } from '@testing-library/react-native';

import { storeSharedFile } from '../src/services/sharedFiles';
import type { TestServices } from './createTestServices';

const ZIP_SIGNATURE = Uint8Array.of(0x50, 0x4b, 3, 4);

/** Shares `fileNames` into the app, as another app does. "Cloud.pdf" cannot be read. */
export async function shareFiles(
  { files, sharedFiles }: TestServices,
  ...fileNames: string[]
) {
  for (const fileName of fileNames) {
    await storeSharedFile(files, { fileName }, path =>
      fileName === 'Cloud.pdf'
        ? Promise.reject(new Error('The provider is offline'))
        : files.writeBytes(path, ZIP_SIGNATURE),
    );
  }
  await act(async () => sharedFiles.emitShare());
}
