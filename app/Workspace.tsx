import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { OverlayHost } from '@/components';
import { palette } from '@/constants';
import { useIsRtl } from '@/hooks';
import { GlobalInput } from './GlobalInput';
import { Navigator } from './Navigator';
import { useSaveGuard } from './useSaveGuard';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.sageDeep, background: palette.page },
};

export function Workspace() {
  useSaveGuard();
  return (
    <NavigationContainer
      theme={THEME}
      direction={useIsRtl() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <GlobalInput />
      <OverlayHost>
        <KeyboardAvoidingView role="main" behavior="padding" style={styles.screens}>
          <Navigator />
        </KeyboardAvoidingView>
      </OverlayHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
