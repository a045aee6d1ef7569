import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { StoredFile } from '../../services/types';
import { useUnsentDocuments } from '../../sync/uploadHooks';
import { AllowanceGuard } from './AllowanceGuard';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { MAX_PAGE_COUNT } from './scanPages';
import { useSaveToPostbox } from './useSaveToPostbox';
import { useScanDraft } from './useScanDraft';

export function ScanScreen() {
  const { t } = useTranslation();
  const [isResumed] = useState(useUnsentDocuments().draft !== undefined);

  // Captured pages stay reachable when the allowance has run out since.
  return isResumed ? (
    <ScanSteps startsWithDraft />
  ) : (
    <AllowanceGuard title={t('scan.title')}>
      <ScanSteps startsWithDraft={false} />
    </AllowanceGuard>
  );
}

interface ScanStepsProps {
  startsWithDraft: boolean;
}

function ScanSteps({ startsWithDraft }: ScanStepsProps) {
  const { t } = useTranslation();
  const [isResumed, setIsResumed] = useState(startsWithDraft);
  const [step, setStep] = useState<'camera' | 'review'>(
    isResumed ? 'review' : 'camera',
  );
  const { pages, ...draft } = useScanDraft();
  const { saveDocuments, isSaving } = useSaveToPostbox({
    documentCount: pages.length > 0 ? 1 : 0,
    enqueueDocuments: draft.enqueueDraft,
    discardPrompt: {
      title: t('scan.discard.title'),
      body: t('scan.discard.body', { count: pages.length }),
    },
    onDiscard: draft.discardDraft,
  });
  useHardwareBack(useIsFocused() && step === 'review', () => setStep('camera'));

  async function addPage(image: StoredFile) {
    await draft.addPage(image);
    if (pages.length + 1 === MAX_PAGE_COUNT) {
      setStep('review');
    }
  }

  function startNextScan() {
    setIsResumed(false);
    setStep('camera');
  }

  return step === 'camera' ? (
    <CameraStep
      pages={pages}
      onCapture={addPage}
      onReview={() => setStep('review')}
    />
  ) : (
    <ReviewStep
      pages={pages}
      name={draft.name}
      isResumed={isResumed}
      isSaving={isSaving}
      dispatch={draft.changePages}
      onChangeName={draft.setName}
      onOpenCamera={() => setStep('camera')}
      onSave={() => saveDocuments()}
      onSaveAndScanNext={() => saveDocuments(startNextScan)}
    />
  );
}
