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

const ACTION_WIDTH = 88;

export type SwipeAction = {
  label: string;
  icon: IconName;
  onTrigger: () => void;
};

interface SwipeableRowProps {
  /** Identifies the content, so that a recycled row starts closed. */
  rowId: string;
  isEnabled: boolean;
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  onPress: () => void;
  /** Receives a press handler that ignores the release of a swipe. */
  children: (onPress: () => void) => ReactNode;
}

/** Reveals an action while the row is dragged and triggers it on release. */
export function SwipeableRow({
  rowId,
  isEnabled,
  rightSwipe,
  leftSwipe,
  onPress,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const hasTouchSwiped = useRef(false);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    setIsSwiping(false);
  }, [rowId]);

  function updateSwipeState(isActive: boolean) {
    hasTouchSwiped.current = isActive;
    setIsSwiping(isActive);
  }

  function handleTouchStart() {
    hasTouchSwiped.current = false;
    return false;
  }

  function handlePress() {
    if (!hasTouchSwiped.current) {
      onPress();
    }
  }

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
      onSwipeableOpenStartDrag={() => updateSwipeState(true)}
      onSwipeableWillOpen={triggerAction}
      onSwipeableClose={() => updateSwipeState(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {/* The swipe is recognised outside the responder system. Capturing its touch ends the row's press. */}
      <View
        onStartShouldSetResponderCapture={handleTouchStart}
        onMoveShouldSetResponderCapture={() => hasTouchSwiped.current}
      >
        {children(handlePress)}
      </View>
    </Swipeable>
  );
}

interface ActionPanelProps {
  action: SwipeAction;
  side: 'left' | 'right';
  isVisible: boolean;
}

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
