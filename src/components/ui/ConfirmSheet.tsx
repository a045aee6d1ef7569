import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SolidTone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SheetFooter } from './SheetFooter';
import { MessageText } from './StateMessage';

export interface ConfirmSheetProps extends SheetProps {
  title: string;
  body?: ReactNode;
  icon?: IconName;
  tone?: SolidTone;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isPending` and `error`. */
  onConfirm: () => void;
  isPending?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  onClose,
  title,
  body,
  icon,
  tone = 'danger',
  confirmLabel,
  cancelLabel,
  onConfirm,
  isPending,
  error,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet onClose={onClose} title={title} isHeaderHidden>
      <View style={styles.message}>
        {icon && <IconTile icon={icon} tone={tone} shape="circle" size={64} />}
        <MessageText title={title} body={body} />
      </View>
      {children}
      <SheetFooter error={error}>
        <Button
          label={confirmLabel}
          variant={tone === 'danger' ? 'destructive' : 'filled'}
          isConfirmation
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outlined"
          onPress={onClose}
        />
      </SheetFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
