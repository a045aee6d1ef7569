import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { listSharedFiles, type SharedFile } from '../services/sharedFiles';

/** While `isEnabled`, passes all waiting files to `onFiles`: at once, and after each share. */
export function useSharedFiles(
  isEnabled: boolean,
  onFiles: (waitingFiles: SharedFile[]) => void | Promise<void>,
): void {
  const { sharedFiles, files, crashReporter } = useServices();
  const handleFiles = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isSubscribed = true;

    async function reportFiles() {
      const waitingFiles = await listSharedFiles(files);
      if (isSubscribed && waitingFiles.length > 0) {
        await handleFiles(waitingFiles);
      }
    }

    const checkFiles = () => reportFiles().catch(crashReporter.recordError);
    const unsubscribe = sharedFiles.subscribe(checkFiles);
    checkFiles();
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [isEnabled, sharedFiles, files, crashReporter]);
}
