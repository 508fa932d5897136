import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '@/features/library/HomeScreen';
import { PresetsScreen } from '@/features/presets/PresetsScreen';
import { ProfilesScreen } from '@/features/profiles/ProfilesScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** Skia's components bind to CanvasKit as they are imported, so the browser must load it first. */
const loadEditor = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('./EditorScreen') as typeof import('./EditorScreen')).EditorScreen;

export function Navigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {/* A swipe back would take the drags of the canvas and the sliders. */}
      <Stack.Screen name="Editor" getComponent={loadEditor} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Profiles" component={ProfilesScreen} />
    </Stack.Navigator>
  );
}
