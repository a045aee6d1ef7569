import { createTemporaryPath } from '../../src/services/filePaths';
import type {
  PickedFile,
  PickerResult,
  Pickers,
} from '../../src/services/types';
import { writeBlob } from './blobStore';

function openFileDialog(accept: string): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.accept = accept;
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function storeFile(file: File): Promise<PickedFile> {
  const path = createTemporaryPath(file.name);
  await writeBlob(path, file);
  return {
    path,
    fileName: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

async function pickWithDialog(accept: string): Promise<PickerResult> {
  const selectedFiles = await openFileDialog(accept);
  return {
    files: await Promise.all(selectedFiles.map(storeFile)),
    unreadableFileNames: [],
  };
}

export const pickers: Pickers = {
  pickPhotos: () => pickWithDialog('image/*,.heic'),
  pickFiles: () => pickWithDialog(''),
};
