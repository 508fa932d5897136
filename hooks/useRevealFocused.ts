import { useRef, type ComponentRef } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView } from 'react-native';

/** Room under the field for its error. */
const CLEARANCE = 40;

/** Props for a ScrollView that keeps the focused field in view when the keyboard shrinks it. */
export function useRevealFocused() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const content = ref.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_x, y, _width, height) =>
        ref.current?.scrollTo({
          y: Math.max(0, Math.min(y, y + height + CLEARANCE - layout.height)),
        }),
      // The field belongs to another pane.
      () => {},
    );
  }

  return { ref, onLayout };
}
