import { createTemporaryPath } from '../services/filePaths';
import type { FilePath, FileStore, NamedFile } from '../services/types';
import type { QueuedUpload } from '../store/uploadQueueSlice';
import { createScanPdf } from './scanPdf';

/** A part is a page of a scan, or the one file of any other upload. */
function getPartPath({ clientId }: QueuedUpload, index: number): FilePath {
  return `uploads/${clientId}-part-${index}`;
}

function isFileOfUpload(path: FilePath, { clientId }: QueuedUpload): boolean {
  return path.startsWith(`uploads/${clientId}-`);
}

async function deleteMatchingFiles(
  files: FileStore,
  isMatch: (path: FilePath) => boolean,
) {
  const paths = await files.listFiles('uploads');
  await Promise.all(paths.filter(isMatch).map(path => files.deletePath(path)));
}

/** Copies `sourcePaths` to permanent storage. They stay intact, so a failed save can be repeated. */
export async function storeUploadParts(
  files: FileStore,
  upload: QueuedUpload,
  sourcePaths: FilePath[],
) {
  for (const [index, sourcePath] of sourcePaths.entries()) {
    await files.copyFile(sourcePath, getPartPath(upload, index));
  }
}

/** Returns the file to send or share. The first call for a scan merges its pages. */
export async function prepareUploadFile(
  files: FileStore,
  upload: QueuedUpload,
): Promise<NamedFile> {
  const { clientId, name, content } = upload;
  if (content.source === 'upload') {
    return {
      path: getPartPath(upload, 0),
      fileName: name,
      mimeType: content.mimeType,
    };
  }

  const path: FilePath = `uploads/${clientId}-merged`;
  if (!(await files.hasFile(path))) {
    const pages = content.pageRotations.map((rotation, index) => ({
      path: getPartPath(upload, index),
      rotation,
    }));
    // The rename keeps a partial PDF from being sent after a process kill.
    const partialPath = createTemporaryPath('scan.pdf');
    await files.writeBytes(partialPath, await createScanPdf(files, pages));
    await files.moveFile(partialPath, path);
  }
  return { path, fileName: `${name}.pdf`, mimeType: 'application/pdf' };
}

export function deleteUploadFiles(
  files: FileStore,
  upload: QueuedUpload,
): Promise<void> {
  return deleteMatchingFiles(files, path => isFileOfUpload(path, upload));
}

/** Deletes every file in the `uploads` area that belongs to none of `uploads`. */
export function deleteUnreferencedFiles(
  files: FileStore,
  uploads: QueuedUpload[],
): Promise<void> {
  return deleteMatchingFiles(
    files,
    path => !uploads.some(upload => isFileOfUpload(path, upload)),
  );
}
