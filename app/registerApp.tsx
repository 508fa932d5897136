import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { commandKeyLabel } from '@/context/input';
import type { Services } from '@/domain/ports';
import { setCommandKeyLabel } from '@/hooks';
import { createLauncher, type Launcher } from './launcher';
import { Root } from './Root';

export function registerApp(openServices: () => Promise<Services>): Launcher {
  void preventAutoHideAsync();
  setCommandKeyLabel(commandKeyLabel);
  // Launched outside React: Android can mount the root again in the same process.
  const launcher = createLauncher(openServices);
  void launcher.launch();
  registerRootComponent(() => <Root launcher={launcher} />);
  return launcher;
}
