import type { Account } from '../../api/accounts';
import { Avatar } from '../ui/Avatar';

interface AccountAvatarProps {
  account: Account;
  size: number;
}

export function AccountAvatar({ account, size }: AccountAvatarProps) {
  const isPrivate = account.type === 'private';

  return (
    <Avatar
      name={account.name}
      shape={isPrivate ? 'circle' : 'square'}
      isSolid={isPrivate}
      size={size}
    />
  );
}
