import { useMutation } from '@tanstack/react-query';

import type { PaymentFile } from '../../../api/paymentFiles';
import { useShareDownload } from '../../../hooks/useShareDownload';

/** Downloads a stored file into the share sheet. Repeating it creates no new file. */
export function useSharePaymentFile() {
  const { shareDownload } = useShareDownload();

  return useMutation({
    mutationFn: ({ id, fileName, mimeType }: PaymentFile) =>
      shareDownload({ apiPath: `/payment-files/${id}`, fileName, mimeType }),
  });
}
