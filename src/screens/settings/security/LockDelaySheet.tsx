import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioRow } from '../../../components/ui/RadioRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appLockDelaySelected } from '../../../store/preferencesSlice';

const DELAYS_SECONDS = [0, 60, 300, 900];

export function formatLockDelay(delaySeconds: number, t: TFunction): string {
  return delaySeconds === 0
    ? t('appLock.delay.immediately')
    : t('appLock.delay.minutes', { count: delaySeconds / 60 });
}

export function LockDelaySheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentDelaySeconds = useAppSelector(
    state => state.preferences.appLockDelaySeconds,
  );

  function selectDelay(delaySeconds: number) {
    onClose();
    dispatch(appLockDelaySelected(delaySeconds));
  }

  return (
    <BottomSheet
      onClose={onClose}
      title={t('appLock.delay.title')}
      subtitle={t('appLock.delay.subtitle')}
    >
      <ListGroup role="radiogroup">
        {DELAYS_SECONDS.map(delaySeconds => (
          <RadioRow
            key={delaySeconds}
            title={formatLockDelay(delaySeconds, t)}
            isSelected={delaySeconds === currentDelaySeconds}
            onPress={() => selectDelay(delaySeconds)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
