import DraggableSheet from '@gorhom/bottom-sheet';
import { usePortal } from '@gorhom/portal';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  FadeIn,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EnclosingSheetContext,
  OpenSheetIdsContext,
  useSheetHost,
} from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';

const MAX_HEIGHT_RATIO = 0.9;
const HANDLE_AREA_HEIGHT = 20;
const HALF_OPEN_INDEX = -0.5;
const SLIDE_ANIMATION = { duration: 250 };
const FADE_ANIMATION = FadeIn.duration(150).reduceMotion(ReduceMotion.Never);

export interface SheetFrameProps {
  sheetId: string;
  title: string;
  subtitle?: string;
  /** Hides the title row. `title` remains the accessible name. */
  isHeaderHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim, handle, header and body of a `BottomSheet`. */
export function SheetFrame({
  sheetId,
  title,
  subtitle,
  isHeaderHidden = false,
  onClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isMotionReduced = useReducedMotion();
  const { confirmDiscard, registerUnsavedChanges, registerUnchangedSheet } =
    useSheetHost();
  const { removePortal } = usePortal();
  const openSheetIds = useContext(OpenSheetIdsContext);
  const isOpen = openSheetIds.includes(sheetId);
  const isOnTop = openSheetIds.at(-1) === sheetId;
  const { hideToast } = useToast();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const enclosingSheet = useMemo(
    () => ({ id: sheetId, setHasUnsavedChanges }),
    [sheetId],
  );
  const sheetRef = useRef<DraggableSheet>(null);
  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  function requestClose() {
    if (hasUnsavedChanges) {
      confirmDiscard({ onDiscard: onClose });
    } else {
      onClose();
    }
  }

  // Until the opening animation ends, the scrim lies under the second tap of a double tap.
  function handleScrimPress() {
    if (animatedIndex.get() > HALF_OPEN_INDEX) {
      requestClose();
    }
  }

  function handleExit() {
    if (isOpen) {
      onClose();
    }
    removePortal(sheetId);
  }

  // forceClose has no effect before the first layout, so it is repeated when the sheet settles.
  function handleSettle(index: number) {
    if (!isOpen && index === 0) {
      sheetRef.current?.forceClose();
    }
  }

  useAnnouncement(title);
  useHardwareBack(isOnTop, requestClose);
  // An earlier toast refers to the screen behind the sheet.
  useLayoutEffect(() => hideToast(), [hideToast]);
  useLayoutEffect(() => Keyboard.dismiss(), [isOpen]);
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) {
      return hasUnsavedChanges
        ? registerUnsavedChanges()
        : registerUnchangedSheet(() => closeSheet());
    }
  }, [
    isOpen,
    hasUnsavedChanges,
    registerUnsavedChanges,
    registerUnchangedSheet,
  ]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOnTop}
      onAccessibilityEscape={requestClose}
      entering={isMotionReduced ? FADE_ANIMATION : undefined}
      pointerEvents={isOpen ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <DraggableSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={!hasUnsavedChanges}
        // Over-drag and its padding would lift a pinned footer off the bottom edge.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        onChange={handleSettle}
        onClose={handleExit}
      >
        <SheetBody sheetId={sheetId} maxHeight={maxHeight - HANDLE_AREA_HEIGHT}>
          {!isHeaderHidden && (
            <SheetHeader
              title={title}
              subtitle={subtitle}
              onClose={requestClose}
            />
          )}
          <EnclosingSheetContext value={enclosingSheet}>
            {children}
          </EnclosingSheetContext>
        </SheetBody>
      </DraggableSheet>
    </Animated.View>
  );
}

// The library's own background and handle have untranslated accessibility labels.
function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    // The second shadow covers the bottom of the screen while the sheet resizes.
    boxShadow: `0 -1px 0 ${colors.surfaceRaised}, 0 100px 0 ${colors.background}`,
  },
  handleArea: {
    height: HANDLE_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
}));
