import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import type { SheetAction } from '../ui/ActionSheet';
import { AppBar } from '../ui/AppBar';
import { IconButton } from '../ui/IconButton';

/** With more actions, a narrow bar has room only for the number of selected documents. */
const MAX_NARROW_ACTION_COUNT = 3;

export interface SelectionAction extends SheetAction {
  disabled?: boolean;
}

interface SelectionAppBarProps {
  count: number;
  actions: SelectionAction[];
  onClose: () => void;
}

export function SelectionAppBar({
  count,
  actions,
  onClose,
}: SelectionAppBarProps) {
  const { t } = useTranslation();
  const isCompact =
    useIsNarrowLayout() && actions.length > MAX_NARROW_ACTION_COUNT;

  return (
    <AppBar
      title={
        isCompact ? String(count) : t('postbox.selection.count', { count })
      }
      backIcon="close"
      onBack={onClose}
      actions={actions.map(({ icon, label, disabled, onPress }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          disabled={count === 0 || disabled}
          onPress={onPress}
        />
      ))}
    />
  );
}
