import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { DataUpdateTimeContext } from './dataUpdateTime';
import { ScreenLayoutContext } from './screenLayout';

interface ScreenProps {
  children: ReactNode;
}

/** The root of a screen: an `AppBar`, the content and an optional `ActionBar`. */
export function Screen({ children }: ScreenProps) {
  const styles = useStyles();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const layout = useMemo(
    () => ({ actionBarHeight, setActionBarHeight }),
    [actionBarHeight],
  );
  const [dataUpdatedAt, setDataUpdatedAt] = useState(0);
  const updateTime = useMemo(
    () => ({ dataUpdatedAt, setDataUpdatedAt }),
    [dataUpdatedAt],
  );

  return (
    <ScreenLayoutContext value={layout}>
      <DataUpdateTimeContext value={updateTime}>
        <View style={styles.screen}>{children}</View>
      </DataUpdateTimeContext>
    </ScreenLayoutContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
