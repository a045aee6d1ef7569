import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList } from '../../navigation/types';
import { useStarterAllowance } from '../../sync/uploadHooks';
import { spacing } from '../../theme/tokens';
import { useCanPayInvoices } from '../invoices/useCanPayInvoices';
import { AppText } from '../ui/AppText';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { OptionCard } from '../ui/OptionCard';
import { SheetFooter } from '../ui/SheetFooter';
import { AllowanceButtons, AllowanceMessage } from './AllowanceMessage';
import { StarterMeter } from './StarterMeter';

const ICON_TILE_SIZE = 48;

export function AddSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowance = useStarterAllowance();
  const canPay = useCanPayInvoices();

  function openScan() {
    onClose();
    navigation.navigate('Scan');
  }

  function openUpload(picker: RootStackParamList['Upload']['picker']) {
    onClose();
    navigation.navigate('Upload', { picker });
  }

  function openNewPayment() {
    onClose();
    navigation.navigate('NewPayment');
  }

  // A plan's limit blocks only new documents.
  const paymentOption = canPay && (
    <OptionCard
      title={t('newPayment.title')}
      subtitle={t('newPayment.hint')}
      leading={<IconTile icon="card-outline" size={ICON_TILE_SIZE} />}
      onPress={openNewPayment}
    />
  );

  if (allowance?.remainingCount === 0) {
    return (
      <BottomSheet onClose={onClose} title={t('scan.add.title')} isHeaderHidden>
        <AllowanceMessage allowance={allowance} />
        {paymentOption}
        <SheetFooter>
          <AllowanceButtons onClose={onClose} />
        </SheetFooter>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet onClose={onClose} title={t('scan.add.title')}>
      <View style={styles.options}>
        <OptionCard
          title={t('scan.title')}
          subtitle={t('scan.add.scanHint')}
          leading={
            <IconTile icon="scan-outline" size={ICON_TILE_SIZE} isSolid />
          }
          onPress={openScan}
        />
        <OptionCard
          title={t('scan.add.photos')}
          subtitle={t('scan.add.photosHint')}
          leading={<IconTile icon="images-outline" size={ICON_TILE_SIZE} />}
          onPress={() => openUpload('photos')}
        />
        <OptionCard
          title={t('scan.add.files')}
          subtitle={t('scan.add.filesHint')}
          leading={
            <IconTile icon="folder-open-outline" size={ICON_TILE_SIZE} />
          }
          onPress={() => openUpload('files')}
        />
        {paymentOption}
      </View>
      {allowance && (
        <View style={styles.meter}>
          <StarterMeter allowance={allowance}>
            <AppText variant="caption" weight="semibold">
              {t('scan.add.starterUsage', {
                used: allowance.usedCount,
                total: allowance.totalCount,
                remaining: allowance.remainingCount,
              })}
            </AppText>
            <AppText variant="caption" color="tertiary">
              {t('scan.add.sizeLimit')}
            </AppText>
          </StarterMeter>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  meter: { paddingHorizontal: spacing.xs },
});
