import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, style, ...headerProps }: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
