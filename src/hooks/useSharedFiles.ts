import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { listSharedFiles, type SharedFile } from '../services/sharedFiles';
import type { FilePath } from '../services/types';

/** While `isEnabled`, passes each waiting file to `onFiles` once: at once, or after its share. */
export function useSharedFiles(
  isEnabled: boolean,
  onFiles: (newFiles: SharedFile[]) => void | Promise<void>,
): void {
  const { sharedFiles, files, crashReporter } = useServices();
  const handleFiles = useEffectEvent(onFiles);
  const reportedPaths = useRef(new Set<FilePath>());

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isSubscribed = true;

    async function reportFiles() {
      const newFiles = (await listSharedFiles(files)).filter(
        ({ path }) => !reportedPaths.current.has(path),
      );
      if (isSubscribed && newFiles.length > 0) {
        newFiles.forEach(({ path }) => reportedPaths.current.add(path));
        await handleFiles(newFiles);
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
