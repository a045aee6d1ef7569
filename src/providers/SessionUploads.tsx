import { useSession } from '../context/SessionContext';
import { useUploadProcessor } from '../sync/useUploadProcessor';

function UploadProcessor() {
  useUploadProcessor();
  return null;
}

/** Sends queued uploads for the whole session, so that an account switch interrupts no transfer. */
export function SessionUploads() {
  return useSession().session && <UploadProcessor />;
}
