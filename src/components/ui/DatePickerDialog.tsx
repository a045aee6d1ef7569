import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from './AppText';
import { Button } from './Button';

interface DatePickerDialogProps {
  title: string;
  children: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

/** The dialog around a calendar control that has none of its own, as on iOS. */
export function DatePickerDialog({
  title,
  children,
  onConfirm,
  onCancel,
}: DatePickerDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={onCancel}
            />
            <Button size="small" label={t('common.done')} onPress={onConfirm} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    padding: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
  title: { padding: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
  },
}));
