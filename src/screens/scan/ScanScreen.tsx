import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { StoredFile } from '../../services/types';
import type { UploadDraft } from '../../sync/uploadHooks';
import { formatDate, getToday } from '../../utils/dates';
import { AllowanceGuard } from './AllowanceGuard';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { MAX_PAGE_COUNT, reducePages } from './scanPages';
import { useSaveToPostbox } from './useSaveToPostbox';

export function ScanScreen() {
  const { t } = useTranslation();
  return (
    <AllowanceGuard title={t('scan.title')}>
      <ScanSteps />
    </AllowanceGuard>
  );
}

function ScanSteps() {
  const { t } = useTranslation();
  const [step, setStep] = useState<'camera' | 'review'>('camera');
  const [pages, dispatch] = useReducer(reducePages, []);
  const [name, setName] = useState('');
  const defaultName = t('scan.review.defaultName', {
    date: formatDate(getToday()),
  });

  const draft: UploadDraft = {
    name: name.trim() || defaultName,
    content: {
      source: 'scan',
      pageRotations: pages.map(({ rotation }) => rotation),
    },
    parts: pages,
  };
  const { saveDrafts, isSaving } = useSaveToPostbox(
    pages.length > 0 ? [draft] : [],
    {
      title: t('scan.discard.title'),
      body: t('scan.discard.body', { count: pages.length }),
    },
  );
  useHardwareBack(step === 'review', () => setStep('camera'));

  function addPage(image: StoredFile) {
    dispatch({ type: 'add', image });
    if (pages.length + 1 === MAX_PAGE_COUNT) {
      setStep('review');
    }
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
      name={name}
      defaultName={defaultName}
      isSaving={isSaving}
      dispatch={dispatch}
      onChangeName={setName}
      onOpenCamera={() => setStep('camera')}
      onSave={saveDrafts}
    />
  );
}
