import {type RefObject, useEffect, useRef} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
} from 'react-native';
import {spacing} from '../../theme';

/** Leaves room for the hint or the error under the input. */
const BOTTOM_MARGIN = spacing.xxl + spacing.sm;

/** `measureLayout` fails for an input outside this scroll view, such as one on another screen. */
function ignoreUnrelatedInput() {}

/**
 * Returns the props of a scroll view that keeps its focused input visible when
 * the keyboard shortens it. Android does so natively; iOS keeps the offset.
 */
export function useScrollToFocusedInput(ref: RefObject<ScrollView | null>) {
  const viewport = useRef({offsetY: 0, height: 0});

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current;
      const nativeScrollView = scrollView?.getNativeScrollRef();
      if (!scrollView || !nativeScrollView) {
        return;
      }
      // `top` is relative to the content: `measureLayout` ignores the scroll offset.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        nativeScrollView,
        (_left, top, _width, height) => {
          const y = top + height + BOTTOM_MARGIN - viewport.current.height;
          if (y > viewport.current.offsetY) {
            scrollView.scrollTo({y});
          }
        },
        ignoreUnrelatedInput,
      );
    });
    return () => subscription.remove();
  }, [ref]);

  return {
    ref,
    onLayout({nativeEvent}: LayoutChangeEvent) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
      viewport.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
