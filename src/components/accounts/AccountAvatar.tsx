import type { Account } from '../../api/accounts';
import { Avatar } from '../ui/Avatar';

export function AccountAvatar({
  account,
  size,
}: {
  account: Account;
  size: number;
}) {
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
