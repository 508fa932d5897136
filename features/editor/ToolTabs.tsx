import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TOOLS, type ToolId } from '@/config/tools';
import { palette } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import { useWideLayout } from '@/hooks';
import { ToolBar } from './ToolBar';
import { TOOL_PANELS } from './tools';

/** Below this window height, two rows of tools would crowd out the tool itself. */
const TILED_FROM = 600;

const Tabs = createBottomTabNavigator<Record<ToolId, undefined>>();

/** Only the active tool is mounted, so no hidden control holds the focus or renders on an edit. */
function ActivePanel({ route }: { route: { name: ToolId } }) {
  const Panel = TOOL_PANELS[route.name];
  return useEditor((state) => state.tool === route.name) ? <Panel /> : null;
}

export function ToolTabs() {
  const { editor } = useApp();
  const wide = useWideLayout();
  const tall = useWindowDimensions().height >= TILED_FROM;
  return (
    <Tabs.Navigator
      initialRouteName={editor.store.getState().tool}
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'top' : 'bottom',
        sceneStyle: styles.scene,
      }}
      tabBar={({ navigation }) => (
        <ToolBar navigation={navigation} tiled={wide && tall} onTop={wide} />
      )}
    >
      {TOOLS.map(({ id }) => (
        <Tabs.Screen key={id} name={id} component={ActivePanel} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: palette.surface },
});
