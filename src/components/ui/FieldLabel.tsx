import { AppText } from './AppText';

export function FieldLabel({ children }: { children: string }) {
  return (
    <AppText variant="label" weight="semibold">
      {children}
    </AppText>
  );
}
