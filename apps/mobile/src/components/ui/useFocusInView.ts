import { useRef } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Room for the error under the field. */
const MARGIN = 32;

/**
 * The keyboard shrinks a form's scroll view after its input took the focus, and iOS then leaves
 * the input out of sight. Give `onLayout` to the scroll view and `content` to its one child.
 */
export function useFocusInView<Scroller extends Pick<ScrollView, 'scrollTo'> = ScrollView>() {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (!shrank || !content.current || Platform.OS === 'web') return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - layout.height);
        scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
      },
      // The input lies outside this scroll view.
      () => undefined,
    );
  }

  return { scroller, content, onLayout };
}
