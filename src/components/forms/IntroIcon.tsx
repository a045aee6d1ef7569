import type { Tone } from '../../theme/themes';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const REGULAR_MARK_SIZE = 80;
const COMPACT_MARK_SIZE = 48;

/** Returns the size of the `mark` of a `FormIntro`. */
export function useIntroMarkSize(): number {
  return useIsNarrowLayout() ? COMPACT_MARK_SIZE : REGULAR_MARK_SIZE;
}

interface IntroIconProps {
  icon: IconName;
  tone?: Tone;
}

export function IntroIcon({ icon, tone }: IntroIconProps) {
  const size = useIntroMarkSize();

  return <IconTile icon={icon} tone={tone} shape="circle" size={size} />;
}
