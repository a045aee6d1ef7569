import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  value: string;
  /** The accessible name. */
  label: string;
}

export function CopyButton({ value, label }: CopyButtonProps) {
  const copyToClipboard = useCopyToClipboard();

  return (
    <IconButton
      icon="copy-outline"
      iconSize={22}
      color="accent"
      label={label}
      onPress={() => copyToClipboard(value)}
    />
  );
}
