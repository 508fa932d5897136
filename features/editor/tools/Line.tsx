import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants';

/** Controls side by side, which wrap when the text is large. */
export function Line({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.line, style]} />;
}

/** For a control that takes its share of the line's spare width. */
export const stretch = { flexGrow: 1 } as const;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
