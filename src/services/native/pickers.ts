import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import i18next from 'i18next';
import { launchImageLibrary } from 'react-native-image-picker';

import { formatDate, getToday } from '../../utils/dates';
import { getExtension } from '../filePaths';
import type { PickerResult, Pickers } from '../types';
import { getErrorCode } from './errorCodes';
import { deletePickerCopies, importFile } from './files';

interface Selection {
  /** Undefined if the system could not deliver the file. */
  localUri?: string;
  fileName: string;
  mimeType: string | null;
}

async function importSelections(
  selections: Selection[],
): Promise<PickerResult> {
  const result: PickerResult = { files: [], unreadableFileNames: [] };
  for (const { localUri, fileName, mimeType } of selections) {
    if (localUri) {
      result.files.push({
        ...(await importFile(localUri, fileName)),
        fileName,
        mimeType,
      });
    } else {
      result.unreadableFileNames.push(fileName);
    }
  }
  return result;
}

async function copyDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<Selection> {
  // Each call copies into a new directory.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  return {
    localUri: copy.status === 'success' ? copy.localUri : undefined,
    fileName: name ?? i18next.t('scan.upload.unnamedFile'),
    mimeType: type,
  };
}

export const pickers: Pickers = {
  async pickPhotos() {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed: errorCode=${errorCode}`);
    }
    const date = formatDate(getToday());
    return importSelections(
      assets.map(({ uri, fileSize, fileName = '', type = null }, index) => ({
        // A photo that failed to load, such as an iCloud photo while offline, has a `uri` but no file.
        localUri: fileSize ? uri : undefined,
        // The library names a photo with a UUID on iOS, which would become the document's title.
        fileName:
          i18next.t('scan.upload.photoName', { date, number: index + 1 }) +
          getExtension(fileName),
        mimeType: type,
      })),
    ).finally(deletePickerCopies);
  },

  async pickFiles() {
    try {
      const documents = await pick({
        allowMultiSelection: true,
        // The system filters by extension, which would hide a PDF named "Beleg.dat".
        type: [types.allFiles],
      });
      return await importSelections(
        await Promise.all(documents.map(copyDocument)),
      );
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
        return importSelections([]);
      }
      throw error;
    }
  },
};
