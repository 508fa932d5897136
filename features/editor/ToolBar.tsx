import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOOLS, type ToolId } from '@/config/tools';
import { palette, space } from '@/constants';
import { useEditor } from '@/context/useEditor';
import { useIsRtl } from '@/hooks';
import { ToolTab } from './ToolTab';

const SCROLL_LEAD = 120;

interface Props extends Pick<BottomTabBarProps, 'navigation'> {
  tiled: boolean;
  onTop: boolean;
}

/** The store owns the active tool, since keys and the canvas change it too. The navigator follows. */
export function ToolBar({ navigation, tiled, onTop }: Props) {
  const { t } = useTranslation();
  const tool = useEditor((state) => state.tool);
  const rtl = useIsRtl();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsets = useRef<Partial<Record<ToolId, number>>>({});

  useEffect(() => {
    navigation.navigate(tool);
    // Platforms disagree on where a mirrored row starts, so it is left where the hand put it.
    if (!rtl) scroller.current?.scrollTo({ x: (offsets.current[tool] ?? 0) - SCROLL_LEAD });
  }, [navigation, tool, rtl]);

  const tabs = (
    <View role="tablist" aria-label={t('stage.tools')} style={[styles.tabs, tiled && styles.tiles]}>
      {TOOLS.map(({ id, command }) => (
        <ToolTab
          key={id}
          command={command}
          selected={id === tool}
          tiled={tiled}
          onLayout={({ nativeEvent }) => (offsets.current[id] = nativeEvent.layout.x)}
        />
      ))}
    </View>
  );
  return (
    <View style={onTop ? styles.above : styles.below}>
      {tiled ? (
        tabs
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {tabs}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { borderBottomWidth: 1, borderColor: palette.divider },
  below: { borderTopWidth: 1, borderColor: palette.divider },
  row: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', padding: space.xs },
  tiles: { flexWrap: 'wrap', rowGap: space.xs, padding: space.sm },
});
