import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { usePressCancellation } from './usePressCancellation';

const ACTION_WIDTH = 88;

export type SwipeAction = {
  label: string;
  icon: IconName;
  onTrigger: () => void;
};

type SwipeableRowProps = {
  /** Identifies the content, so that a recycled row starts closed. */
  rowId: string;
  isEnabled: boolean;
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  children: ReactNode;
};

/** Reveals an action while the row is dragged and triggers it on release. */
export function SwipeableRow({
  rowId,
  isEnabled,
  rightSwipe,
  leftSwipe,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const { cancelPress, responderProps } = usePressCancellation();

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    setIsSwiping(false);
  }, [rowId]);

  function triggerAction(direction: SwipeDirection) {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? rightSwipe : leftSwipe).onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => (
        <ActionPanel action={rightSwipe} side="left" isVisible={isSwiping} />
      )}
      renderRightActions={() => (
        <ActionPanel action={leftSwipe} side="right" isVisible={isSwiping} />
      )}
      onSwipeableOpenStartDrag={() => {
        cancelPress();
        setIsSwiping(true);
      }}
      onSwipeableWillOpen={triggerAction}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      <View {...responderProps}>{children}</View>
    </Swipeable>
  );
}

type ActionPanelProps = {
  action: SwipeAction;
  side: 'left' | 'right';
  isVisible: boolean;
};

function ActionPanel({ action, side, isVisible }: ActionPanelProps) {
  const styles = useStyles();
  const color = side === 'left' ? 'onFill' : 'success';

  return (
    <View aria-hidden style={styles.action}>
      {isVisible && (
        <>
          <View style={[styles.fill, styles[side]]} />
          <Icon name={action.icon} color={color} />
          <AppText
            variant="caption"
            weight="semibold"
            color={color}
            align="center"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {action.label}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  container: { overflow: 'visible' },
  content: { borderRadius: radii.md, backgroundColor: colors.background },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.md },
  // Each fill extends under the rounded corners of the row.
  left: { right: -spacing.xl, backgroundColor: tones.accent.fill },
  right: { left: -spacing.xl, backgroundColor: tones.success.tint },
}));
