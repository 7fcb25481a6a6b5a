import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { KEYBOARD_CLEARANCE } from './Screen';

interface SheetScrollViewProps extends PropsWithChildren {
  /** The distance from the top of the screen when the sheet is at its full height. */
  minTop: number;
}

/**
 * Grows by the keyboard's height, which raises the sheet. If the sheet reaches its full height
 * first, this scrolls the focused field the rest of the way.
 */
export function SheetScrollView({ minTop, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.screenEdge;

  const revealFocusedInput = useEffectEvent(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    const visibleHeight = frame.height - minTop - keyboardHeight;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + KEYBOARD_CLEARANCE - visibleHeight;
      if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight });
    });
  });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => revealFocusedInput());
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={{ paddingBottom }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
