import { Platform, StyleSheet } from 'react-native';
import { Button, type IconName } from '@/components';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import type { EditorState } from '@/stores/editor';
import { stretch } from './Line';

interface Props {
  mode: Exclude<EditorState['mode'], 'select'>;
  label: string;
  icon: IconName;
  disabled?: boolean;
}

/** Switches what a drag on the canvas does, and back. */
export function ModeButton({ mode, ...rest }: Props) {
  const { editor } = useApp();
  const on = useEditor((state) => state.mode === mode);
  return (
    <Button
      {...rest}
      // Phones have no pressed state, and speak "selected".
      {...(Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on })}
      variant={on ? 'filled' : 'outline'}
      onPress={() => editor.store.setState({ mode: on ? 'select' : mode, selection: null })}
      style={[stretch, styles.button]}
    />
  );
}

const styles = StyleSheet.create({
  // It stretches anyway, and less padding keeps long labels on one line.
  button: { paddingHorizontal: space.sm },
});
