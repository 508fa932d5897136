import { ScrollView, type ScrollViewProps } from 'react-native';
import { useRevealFocused } from '@/hooks/useRevealFocused';

/** Keeps the focused field in view when the keyboard shrinks it, and lets taps through. */
export function ScrollPane(props: Omit<ScrollViewProps, 'onLayout'>) {
  const reveal = useRevealFocused();
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} {...reveal} />;
}
