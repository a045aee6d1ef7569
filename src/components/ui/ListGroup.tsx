import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Divider } from './Divider';

/** A bordered group with a divider between its direct children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.group, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  group: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
