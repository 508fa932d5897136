import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useWideLayout, type Anchor } from '@/hooks';
import { Stage } from './stage/Stage';
import { ToolDock } from './ToolDock';
import { ToolTabs } from './ToolTabs';
import { TopBar } from './TopBar';
import { useEditorCommands, type EditorActions } from './useEditorCommands';

export function EditorLayout(props: EditorActions & { exportButton: Anchor }) {
  const { projectId, active, exportButton, onBack } = props;
  const { editor, ledger } = useApp();
  const wide = useWideLayout();
  useEditorCommands(props);

  useEffect(() => void editor.open(projectId), [editor, projectId]);
  useEffect(() => () => void editor.close(), [editor]);

  // A new photo that could not be stored after all. The import says why.
  const leave = useEffectEvent(onBack);
  useEffect(
    () =>
      ledger.store.subscribe(({ projects }, previous) => {
        if (previous.projects[projectId] && !projects[projectId]) leave();
      }),
    [ledger, projectId],
  );

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <TopBar exportButton={exportButton} onBack={onBack} />
      <View role="main" style={[styles.body, wide && styles.columns]}>
        <Stage active={active} />
        <ToolDock>
          <ToolTabs />
        </ToolDock>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  body: { flex: 1, minHeight: 0, backgroundColor: palette.chip },
  columns: { flexDirection: 'row' },
});
