import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Collapses a section whose content `isLong`, and returns the header link that toggles it. */
export function useCollapse(isLong: boolean) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded
      ? t('postbox.detail.showLess')
      : t('postbox.detail.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return {
    isCollapsed: isLong && !isExpanded,
    toggleAction: isLong ? toggleAction : undefined,
  };
}
