import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { WelcomeEnvelope } from '../../assets/WelcomeEnvelope';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { lightTheme, type Tone } from '../../theme/themes';
import { radii, shadows, spacing } from '../../theme/tokens';
import { formatMoney } from '../../utils/money';

const CANVAS_SIZE = { width: 390, height: 360 };

/** The decorative picture of the Welcome screen. It scales as a whole to the available space. */
export function WelcomeArtwork() {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(
      Math.min(
        layout.width / CANVAS_SIZE.width,
        layout.height / CANVAS_SIZE.height,
      ),
    );
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <WelcomeEnvelope />
        <ThemeProvider appearance="light">
          <FeatureCard
            icon="checkmark"
            tone="success"
            caption={t('auth.welcome.invoicePaid')}
            text={formatMoney('248.65', 'CHF')}
            position={styles.invoice}
          />
          <FeatureCard
            icon="pricetag"
            tone="accent"
            text={t('auth.welcome.taxTag', {
              year: new Date().getFullYear() - 1,
            })}
            position={styles.tag}
          />
          <FeatureCard
            icon="mail-unread"
            tone="warning"
            text={t('auth.welcome.newLetters')}
            position={styles.mail}
          />
        </ThemeProvider>
      </View>
    </View>
  );
}

interface FeatureCardProps {
  icon: IconName;
  tone: Tone;
  caption?: string;
  text: string;
  position: ViewStyle;
}

function FeatureCard({
  icon,
  tone,
  caption,
  text,
  position,
}: FeatureCardProps) {
  return (
    <View style={[styles.card, position]}>
      <IconTile icon={icon} tone={tone} shape="circle" size={32} />
      <View>
        {caption && (
          <AppText variant="caption" color="tertiary" allowFontScaling={false}>
            {caption}
          </AppText>
        )}
        <AppText variant="label" weight="semibold" allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 130,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: { position: 'absolute', ...CANVAS_SIZE },
  card: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingRight: 14,
    borderRadius: radii.md,
    backgroundColor: lightTheme.colors.background,
    boxShadow: shadows.dragged,
  },
  invoice: { top: 18, right: 16 },
  tag: { top: 136, left: 16 },
  mail: { top: 240, right: 24 },
});
