import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TextColor } from '../../theme/themes';
import type { FontWeight } from '../../theme/tokens';
import { AppText } from './AppText';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  titleWeight?: FontWeight;
  titleColor?: TextColor;
  subtitleVariant?: 'label' | 'caption';
  subtitleColor?: TextColor;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** Joins the texts of a row to its accessible name. */
export function joinLabels(...labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}

/** The title and subtitle column of a row or card. */
export function RowText({
  title,
  subtitle,
  titleWeight = 'medium',
  titleColor,
  subtitleVariant = 'label',
  subtitleColor = 'tertiary',
  numberOfLines,
  style,
}: RowTextProps) {
  return (
    <View style={[styles.column, style]}>
      <AppText
        weight={titleWeight}
        color={titleColor}
        numberOfLines={numberOfLines}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant={subtitleVariant}
          color={subtitleColor}
          numberOfLines={numberOfLines}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
