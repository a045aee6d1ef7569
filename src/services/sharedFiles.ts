import i18next from 'i18next';
import { utf8Encode } from 'pdf-lib';
import { v7 as createSortableUuid } from 'uuid';
import { z } from 'zod';

import { parseJson } from '../utils/parseJson';
import { getExtension } from './filePaths';
import type { FilePath, FileStore, PickedFile } from './types';

/**
 * A file that another app has shared waits in the `shared` area until the user saves or discards
 * it. Its descriptor is written after its content, and stands alone if that was unreadable.
 * SharedFiles.kt writes the same format.
 */
const DESCRIPTOR_SUFFIX = '-descriptor';

const descriptorSchema = z.object({
  fileName: z.string().optional(),
  mimeType: z.string().optional(),
});

export interface SharedFile extends PickedFile {
  isReadable: boolean;
}

function getDescriptorPath(path: FilePath): FilePath {
  return `${path}${DESCRIPTOR_SUFFIX}` as FilePath;
}

export function isSharedPath(path: FilePath): boolean {
  return path.startsWith('shared/');
}

/** Stores a file through `writeContent`. If that rejects, the file is listed as unreadable. */
export async function storeSharedFile(
  files: FileStore,
  descriptor: { fileName: string; mimeType?: string },
  writeContent: (path: FilePath) => Promise<unknown>,
) {
  // On iOS, `Image` can take a file without an extension for a PNG asset.
  const path: FilePath = `shared/${createSortableUuid()}${getExtension(descriptor.fileName)}`;
  await writeContent(path).catch(() => files.deletePath(path));
  await files.writeBytes(
    getDescriptorPath(path),
    utf8Encode(JSON.stringify(descriptor), false),
  );
}

/** Returns the waiting files, oldest first. */
export async function listSharedFiles(files: FileStore): Promise<SharedFile[]> {
  const paths = (await files.listFiles('shared')).sort();
  const sharedFiles: SharedFile[] = [];
  for (const descriptorPath of paths.filter(path =>
    path.endsWith(DESCRIPTOR_SUFFIX),
  )) {
    const json = await files.readText(descriptorPath);
    const descriptor = descriptorSchema.safeParse(parseJson(json)).data;
    // An incomplete descriptor is still being written.
    if (descriptor) {
      const path = descriptorPath.slice(
        0,
        -DESCRIPTOR_SUFFIX.length,
      ) as FilePath;
      const isReadable = await files.hasFile(path);
      sharedFiles.push({
        path,
        fileName: descriptor.fileName || i18next.t('scan.upload.unnamedFile'),
        mimeType: descriptor.mimeType ?? null,
        sizeBytes: isReadable ? await files.getSizeBytes(path) : 0,
        isReadable,
      });
    }
  }
  return sharedFiles;
}

export async function deleteSharedFile(files: FileStore, path: FilePath) {
  await files.deletePath(getDescriptorPath(path));
  await files.deletePath(path);
}
