import { AppText } from './AppText';

interface FieldLabelProps {
  children: string;
}

export function FieldLabel({ children }: FieldLabelProps) {
  return (
    <AppText variant="label" weight="semibold">
      {children}
    </AppText>
  );
}
