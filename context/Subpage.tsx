import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScreenHeader, ScrollPane } from '@/components';
import { space } from '@/constants';
import { useCommands } from '@/hooks';

/** Settings and the managers: a header whose arrow or Esc goes back, over one readable column. */
export function Subpage({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  // The second of two quick taps would leave the screen below as well.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  useCommands({ cancel: { run: goBack } }, { active: useIsFocused() });
  return (
    <View style={styles.fill}>
      <ScreenHeader title={title} onBack={goBack} />
      <ScrollPane style={styles.fill}>
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.column}>
          {children}
        </SafeAreaView>
      </ScrollPane>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 720,
    gap: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
});
