import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components';
import { palette, radii, shadows, space } from '@/constants';
import { useWideLayout } from '@/hooks';

const SWIPE = 16;
const SHEET_HEIGHT = 340;

/**
 * A column beside the canvas, or a sheet under it. It is one view in both, so that a turn of the
 * device or a resize keeps the focus and whatever was typed.
 */
export function ToolDock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const { bottom } = useSafeAreaInsets();
  const height = Math.min(SHEET_HEIGHT, useWindowDimensions().height / 2);
  const [raised, setRaised] = useState(false);
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-SWIPE, SWIPE],
    onDeactivate: ({ translationY, velocityY }) => setRaised(translationY + velocityY / 10 < 0),
  });

  return (
    <View
      testID="tool-panel"
      style={[
        styles.dock,
        wide ? styles.column : [styles.sheet, { height }, raised && styles.raised],
        { paddingBottom: bottom },
      ]}
    >
      {!wide && (
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <Touchable
              label={t(raised ? 'stage.lowerTools' : 'stage.raiseTools')}
              hitSlop={{ top: space.sm, bottom: space.md }}
              onPress={() => setRaised(!raised)}
              style={styles.grip}
            >
              <View style={styles.handle} />
            </Touchable>
          </View>
        </GestureDetector>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: palette.surface },
  column: {
    width: '30%',
    minWidth: 320,
    maxWidth: 380,
    borderStartWidth: 1,
    borderColor: palette.divider,
  },
  sheet: {
    // The canvas gives way first when the keyboard takes half the screen.
    maxHeight: '72%',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: shadows.toolBar,
  },
  raised: { height: '72%' },
  grip: {
    minHeight: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: palette.track },
});
