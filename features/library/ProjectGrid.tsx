import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOverlayOpen } from '@/components';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import type { ProjectSummary } from '@/domain/project';
import { useWideLayout } from '@/hooks';
import { IMPORT_BUTTONS_CLEARANCE } from './ImportButtons';
import { ProjectTile } from './ProjectTile';
import { useGridCursor } from './useGridCursor';
import { useMissingThumbnails } from './useMissingThumbnails';
import { useProjectActions } from './useProjectActions';

const NARROW = { leastTile: 136, gap: 12, gutter: space.md };
const WIDE = { leastTile: 176, gap: space.md, gutter: space.lg };

export function ProjectGrid() {
  const { library } = useApp();
  const summaries = useStore(library.store, (state) => state.summaries);
  const navigation = useNavigation();
  const focused = useIsFocused();
  const covered = useOverlayOpen();
  const actions = useProjectActions();
  const list = useRef<FlatList<ProjectSummary[]>>(null);
  useMissingThumbnails(summaries, focused);

  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { leastTile, gap, gutter } = useWideLayout() ? WIDE : NARROW;
  const room = width - insets.left - insets.right - 2 * gutter + gap;
  const columns = Math.max(1, Math.floor(room / (leastTile * Math.max(1, fontScale) + gap)));

  // Rows are cut here because a change of `numColumns` would remount the list and lose its place.
  const rows = Array.from({ length: Math.ceil(summaries.length / columns) }, (_, row) =>
    summaries.slice(row * columns, (row + 1) * columns),
  );

  const { currentId, place } = useGridCursor({
    summaries,
    columns,
    actions,
    active: focused,
    revealRow: (index) =>
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
  });

  function leaveTile() {
    // The cursor waits while a dialog or the editor has the focus.
    if (!covered && navigation.isFocused()) place(null);
  }

  const renderTile = (summary: ProjectSummary) => (
    <View key={summary.id} style={{ width: `${100 / columns}%`, padding: gap / 2 }}>
      <ProjectTile
        summary={summary}
        actions={actions}
        current={focused && summary.id === currentId}
        tabStop={summary.id === (currentId ?? summaries[0].id)}
        onFocus={() => place(summary.id)}
        onBlur={leaveTile}
      />
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      renderItem={({ item }) => <View style={styles.row}>{item.map(renderTile)}</View>}
      onEndReached={() => library.showMore().catch(showFailure)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      windowSize={7}
      contentContainerStyle={{
        padding: gutter - gap / 2,
        paddingBottom: insets.bottom + IMPORT_BUTTONS_CLEARANCE,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
