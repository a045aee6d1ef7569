import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Payment } from '../../../api/payments';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { RowText } from '../../../components/ui/RowText';
import { useUserId } from '../../../context/SessionContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { buildTimelineSteps } from './timelineSteps';

const NODE_SIZE = 32;

const STATE_APPEARANCES = {
  done: { tone: 'success', isSolid: false, titleColor: 'primary' },
  current: { tone: 'accent', isSolid: true, titleColor: 'primary' },
  attention: { tone: 'warning', isSolid: true, titleColor: 'warning' },
  upcoming: { tone: 'neutral', isSolid: false, titleColor: 'tertiary' },
  failed: { tone: 'danger', isSolid: true, titleColor: 'danger' },
} as const;

interface PaymentTimelineProps {
  payment: Payment;
  /** The invoice's. For an executed payment, it is the bank's date. */
  statusDate: string | null;
  canCancel: boolean;
}

export function PaymentTimeline({
  payment,
  statusDate,
  canCancel,
}: PaymentTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  const steps = buildTimelineSteps(
    payment,
    statusDate,
    { userId, canCancel },
    t,
  );

  return (
    <Card role="list">
      {steps.map(({ title, subtitle, icon, state }, index) => {
        const { tone, isSolid, titleColor } = STATE_APPEARANCES[state];
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <IconTile
                icon={icon}
                tone={tone}
                isSolid={isSolid}
                shape="circle"
                size={NODE_SIZE}
              />
              {hasNextStep && (
                <View
                  style={[
                    styles.connector,
                    state === 'done' && styles.completed,
                  ]}
                />
              )}
            </View>
            <View style={[styles.text, hasNextStep && styles.spaced]}>
              <RowText
                title={title}
                subtitle={subtitle}
                titleColor={titleColor}
                titleWeight={state === 'upcoming' ? 'medium' : 'semibold'}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.row },
  rail: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xxs },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  completed: { backgroundColor: tones.success.fill },
  text: { flex: 1, flexDirection: 'row' },
  spaced: { paddingBottom: spacing.row },
}));
