import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { Easing, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { useCalendarRequest } from '@/hooks/useCalendarRequest';
import { useOpenEditorRegistration } from '@/hooks/useOpenEditorRegistration';
import { RADII, SPACING } from '@/theme/metrics';
import { FADE_IN } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

import { DragIndicator } from '../DragIndicator';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetBackdrop } from './SheetBackdrop';
import { SetOpenSheetCountContext } from './SheetHost';
import { useSheetBounds } from './useSheetBounds';

const SLIDE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface SheetContentProps {
  /** Clamped to the space above the keyboard. Without it, the sheet fits its content. */
  height?: number;
  /** Set it when the content focuses a field on mount; otherwise opening hides the keyboard. */
  opensKeyboard?: boolean;
  /** Laid out in a column of limited height, in which a scrollable child shrinks. */
  children: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  onHidden: () => void;
}

export function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  height,
  opensKeyboard = false,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const { topInset, marginHorizontal, maxHeight, paddingBottom } = useSheetBounds();
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  const sheetRef = useRef<BottomSheet>(null);
  const isMotionReduced = useReducedMotion();
  const sheetIndex = useSharedValue(-1);
  const [phase, setPhase] = useState<'measuring' | 'opening' | 'open' | 'hidden'>('measuring');
  const notifyHidden = useEffectEvent(onHidden);

  function requestClose() {
    if (isOpen) onClose();
  }

  useOpenEditorRegistration();
  useBackButton(isOpen, requestClose);
  useCalendarRequest(requestClose);

  useEffect(() => {
    if (!isOpen) return;
    if (!opensKeyboard) Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      setOpenSheetCount((count) => count - 1);
    };
  }, [isOpen, opensKeyboard, setOpenSheetCount]);

  useEffect(() => {
    if (isOpen) {
      // The user dragged the sheet away, but its owner kept it open.
      if (phase === 'hidden') sheetRef.current?.expand();
    } else if (phase === 'measuring' || phase === 'hidden') notifyHidden();
    else sheetRef.current?.forceClose();
  }, [isOpen, phase]);

  return (
    <Animated.View
      entering={isMotionReduced ? FADE_IN : undefined}
      role="dialog"
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <SheetBackdrop sheetIndex={sheetIndex} onPress={requestClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={sheetIndex}
        animationConfigs={SLIDE_ANIMATION}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        handleComponent={DragIndicator}
        backgroundComponent={SheetBackground}
        topInset={topInset}
        style={{ marginHorizontal }}
        onAnimate={(_, toIndex) => toIndex === 0 && setPhase('opening')}
        onChange={(index) => index === 0 && setPhase('open')}
        onClose={() => {
          setPhase('hidden');
          requestClose();
        }}
      >
        <BottomSheetView>
          <View style={[styles.content, { height, maxHeight, paddingBottom }]}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
      <DoubleTapGuard />
    </Animated.View>
  );
}

/** The library's background carries an untranslated accessibility label. */
function SheetBackground() {
  return <View style={useStyles().background} />;
}

const useStyles = createStylesHook((colors) => ({
  closing: { pointerEvents: 'none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: { paddingHorizontal: SPACING.lg },
}));
