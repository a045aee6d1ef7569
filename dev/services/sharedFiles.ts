import { storeSharedFile } from '../../src/services/sharedFiles';
import type { SharedFiles } from '../../src/services/types';
import { SHARE_CHANNEL_NAME } from '../deviceEvents';
import { writeBlob } from './blobStore';
import { files } from './files';

const shareChannel = new BroadcastChannel(SHARE_CHANNEL_NAME);

export function createSharedFiles(): SharedFiles {
  const listeners = new Set<() => void>();
  shareChannel.onmessage = async ({ data }: MessageEvent<File[]>) => {
    for (const file of data) {
      await storeSharedFile(
        files,
        { fileName: file.name, mimeType: file.type || undefined },
        path => writeBlob(path, file),
      );
    }
    listeners.forEach(listener => listener());
  };
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
