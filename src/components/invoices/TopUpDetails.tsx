import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import {
  TOP_UP_SLIP_PATH,
  type TopUpInstructions,
} from '../../api/transactionAccount';
import { useToast } from '../../context/ToastContext';
import { useShareDownload } from '../../hooks/useShareDownload';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatIban, formatReference } from '../../utils/iban';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { InlineAlert } from '../ui/InlineAlert';
import { ListGroup } from '../ui/ListGroup';
import { PropertyRow } from '../ui/PropertyRow';
import { SheetFooter } from '../ui/SheetFooter';

export const QR_FRAME_SIZE = 200;
/** Includes the quiet zone, which is part of the SVG. */
const QR_CODE_SIZE = 188;

interface TopUpDetailsProps {
  instructions: TopUpInstructions;
}

export function TopUpDetails({ instructions }: TopUpDetailsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();
  const { recipient, iban, reference, qrCodeSvg } = instructions;
  const recipientText = `${recipient.name}, ${recipient.postalCode} ${recipient.town}`;

  function shareSlip() {
    shareDownload({
      apiPath: TOP_UP_SLIP_PATH,
      fileName: `${t('banking.topUp.fileName')}.pdf`,
      mimeType: 'application/pdf',
    }).catch(showErrorToast);
  }

  return (
    <>
      <View style={styles.code}>
        <View
          accessible
          role="img"
          aria-label={t('banking.topUp.qrCode')}
          style={styles.frame}
        >
          <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
        <AppText variant="label" color="tertiary" align="center">
          {t('banking.topUp.qrHint')}
        </AppText>
      </View>
      <ListGroup>
        <PropertyRow
          layout="stacked"
          label={t('banking.topUp.recipient')}
          value={recipientText}
          trailing={
            <CopyButton
              value={recipientText}
              label={t('banking.topUp.copyRecipient')}
            />
          }
        />
        <PropertyRow
          layout="stacked"
          label={t('invoices.properties.iban')}
          value={formatIban(iban)}
          trailing={
            <CopyButton value={iban} label={t('banking.topUp.copyIban')} />
          }
        />
        <PropertyRow
          layout="stacked"
          label={t('banking.topUp.reference')}
          value={formatReference(reference)}
          trailing={
            <CopyButton
              value={reference}
              label={t('banking.topUp.copyReference')}
            />
          }
        />
      </ListGroup>
      <InlineAlert message={t('banking.topUp.referenceHint')} />
      <SheetFooter>
        <Button
          icon="share-outline"
          label={t('banking.topUp.share')}
          isPending={isPending}
          onPress={shareSlip}
        />
      </SheetFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  code: { alignItems: 'center', gap: spacing.sm },
  frame: {
    width: QR_FRAME_SIZE,
    height: QR_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.paper,
  },
}));
