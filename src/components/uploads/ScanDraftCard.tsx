import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ScanDraft } from '../../store/uploadQueueSlice';
import { useDiscardEntry } from '../../sync/uploadHooks';
import { AppText } from '../ui/AppText';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { StatusPill } from '../ui/StatusPill';
import { UploadCard, UploadCardButton } from './UploadCard';
import { UploadSummary } from './UploadSummary';

interface ScanDraftCardProps {
  draft: ScanDraft;
}

export function ScanDraftCard({ draft }: ScanDraftCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardEntry = useDiscardEntry();
  const confirmation = useDisclosure();
  const name = draft.name.trim() || t('scan.draft.title');
  const pageCount = draft.pages.length;

  return (
    <UploadCard
      name={name}
      buttons={
        <>
          <UploadCardButton
            variant="tinted"
            label={t('common.continue')}
            onPress={() => navigation.navigate('Scan')}
          />
          <UploadCardButton
            variant="outlined"
            label={t('ui.discard.confirm')}
            onPress={confirmation.open}
          />
        </>
      }
    >
      <UploadSummary
        icon="scan-outline"
        tone="accent"
        name={name}
        status={<StatusPill tone="accent" label={t('scan.draft.status')} />}
      >
        <AppText variant="caption" color="tertiary">
          {t('scan.draft.pageCount', { count: pageCount })}
        </AppText>
      </UploadSummary>
      {confirmation.isOpen && (
        <ConfirmSheet
          onClose={confirmation.close}
          icon="trash-outline"
          title={t('scan.discard.title')}
          body={t('scan.discard.body', { count: pageCount })}
          confirmLabel={t('ui.discard.confirm')}
          cancelLabel={t('scan.queue.keep')}
          onConfirm={() => discardEntry(draft.clientId)}
        />
      )}
    </UploadCard>
  );
}
