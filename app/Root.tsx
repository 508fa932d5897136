import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Direction } from '@/components';
import { palette } from '@/constants';
import { AppContext } from '@/context/AppContext';
import { useAppFonts } from '@/hooks';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import type { Launcher } from './launcher';
import { Workspace } from './Workspace';

export function Root({ launcher }: { launcher: Launcher }) {
  const { app, failure, launching } = useStore(launcher.store);
  const ready = useAppFonts() && Boolean(app ?? failure);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <Direction style={styles.root}>
          {app ? (
            <ErrorBoundary onCrash={app.editor.close}>
              <AppContext value={app}>
                <Workspace />
              </AppContext>
            </ErrorBoundary>
          ) : (
            <FailureScreen
              stage="launch"
              error={failure?.error}
              busy={launching}
              onRetry={launcher.launch}
            />
          )}
        </Direction>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
