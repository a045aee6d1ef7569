import { type Account, isOwnPrivateAccount } from '../../api/accounts';
import { Avatar } from '../ui/Avatar';

interface AccountAvatarProps {
  account: Account;
  size: number;
}

export function AccountAvatar({ account, size }: AccountAvatarProps) {
  return (
    <Avatar
      name={account.name}
      shape={account.type === 'private' ? 'circle' : 'square'}
      isSolid={isOwnPrivateAccount(account)}
      size={size}
    />
  );
}
