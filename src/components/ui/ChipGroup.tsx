import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';

export function ChipGroup({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
