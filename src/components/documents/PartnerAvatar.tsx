import type { Partner } from '../../api/partners';
import { Avatar } from '../ui/Avatar';

interface PartnerAvatarProps {
  name: string;
  kind?: Partner['kind'];
  size?: number;
}

/** A sender without a partner is shown as a company. */
export function PartnerAvatar({ name, kind, size }: PartnerAvatarProps) {
  return (
    <Avatar
      name={name}
      shape={kind === 'person' ? 'circle' : 'square'}
      size={size}
    />
  );
}
