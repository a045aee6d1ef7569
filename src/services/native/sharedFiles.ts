import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { storeSharedFile } from '../sharedFiles';
import type { CrashReporter, SharedFiles } from '../types';
import { files, prepareDestination } from './files';

const { fs } = BlobUtil;

/** iOS copies each document here, and then opens its file URL. No other path is ever read. */
const INBOX_DIRECTORY = `${fs.dirs.DocumentDir}/Inbox`;

/** SharedFiles.kt emits this event too. */
const RECEIVED_EVENT = 'sharedFilesReceived';

async function importInbox() {
  const fileNames = (await fs.exists(INBOX_DIRECTORY))
    ? await fs.ls(INBOX_DIRECTORY)
    : [];
  for (const fileName of fileNames) {
    const inboxPath = `${INBOX_DIRECTORY}/${fileName}`;
    await storeSharedFile(files, { fileName }, async path =>
      fs.mv(inboxPath, await prepareDestination(path)),
    );
    if (await fs.exists(inboxPath)) {
      await fs.unlink(inboxPath);
    }
  }
  if (fileNames.length > 0) {
    DeviceEventEmitter.emit(RECEIVED_EVENT);
  }
}

/** Imports run in sequence, since a share of several files opens one URL for each. */
let lastImport = Promise.resolve();

function watchInbox(crashReporter: CrashReporter) {
  function queueImport() {
    lastImport = lastImport.then(importInbox).catch(crashReporter.recordError);
  }
  Linking.addEventListener('url', queueImport);
  queueImport();
}

export function createSharedFiles(crashReporter: CrashReporter): SharedFiles {
  if (Platform.OS === 'ios') {
    watchInbox(crashReporter);
  }
  return {
    subscribe(listener) {
      const subscription = DeviceEventEmitter.addListener(
        RECEIVED_EVENT,
        listener,
      );
      return () => subscription.remove();
    },
  };
}
