import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';

interface QueuedUploadNoteProps {
  count: number;
}

/** Explains why the starter allowance shows more uploads than the server has counted. */
export function QueuedUploadNote({ count }: QueuedUploadNoteProps) {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <AppText variant="caption" color="tertiary">
        {t('scan.allowance.queued', { count })}
      </AppText>
    )
  );
}
