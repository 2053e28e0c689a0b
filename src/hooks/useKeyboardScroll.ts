import { spacing } from '@waypost/design-tokens';
import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

const FRAME_DURATION_MS = 16;

/**
 * Returns props with which a scroll view shows its focused input once the keyboard has opened.
 * iOS does that by itself only for single-line inputs.
 */
export function useKeyboardScroll(scrollRef: RefObject<ScrollView | null>) {
  const innerViewRef = useRef<View>(null!);
  const viewport = useRef({ offsetY: 0, height: 0 }).current;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_x, y, _width, height) => {
          const offsetY = y + height + spacing.lg - viewport.height;
          // In an input that is taller than the viewport, the caret could scroll out of view.
          if (offsetY > viewport.offsetY && offsetY <= y) {
            scrollRef.current?.scrollTo({ y: offsetY });
          }
        },
        // The input belongs to another screen or to a sheet.
        () => {},
      ),
    );
    return () => subscription.remove();
  }, [scrollRef, viewport]);

  return {
    innerViewRef,
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.offsetY = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: FRAME_DURATION_MS,
  } satisfies ScrollViewProps;
}
