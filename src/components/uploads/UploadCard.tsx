import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';

interface UploadCardProps {
  name: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** An entry of the upload queue that awaits the user's decision. */
export function UploadCard({ name, buttons, children }: UploadCardProps) {
  return (
    <Card variant="listItem" role="group" aria-label={name} style={styles.card}>
      {children}
      <View style={styles.buttons}>{buttons}</View>
    </Card>
  );
}

export function UploadCardButton(props: ButtonProps) {
  return <Button size="small" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
