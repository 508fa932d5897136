import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useEditor, useOpenProject } from '@/context/useEditor';
import { segmentationState } from '@/domain/project';
import type { ViewHandle } from '@/hooks';
import { cursorFor } from './cursor';
import type { StagePointer } from './pointer';
import { StageCanvas } from './StageCanvas';
import type { StageStore } from './stageStore';
import { useStageGestures } from './useStageGestures';
import { useWheel } from './useWheel';

/** The picture, and everything that points at it. */
export function StageSurface({ stage, pointer }: { stage: StageStore; pointer: StagePointer }) {
  const { t } = useTranslation();
  const surface = useRef<ViewHandle>(null);
  const project = useOpenProject();
  const mode = useEditor((state) => state.mode);
  const cursor = useStore(stage, (state) => cursorFor(state, mode));
  const cutout = useStore(stage, (state) => state.cutout);
  const gestures = useStageGestures(stage, pointer);
  useWheel(surface, stage);

  // Phones know only the arrow and the hand. A click must take the focus from a slider or field.
  const forBrowser = Platform.OS === 'web' && {
    tabIndex: -1 as const,
    dataSet: { state: project && segmentationState(project), cutout },
    style: [styles.surface, { cursor, outlineWidth: 0 } as ViewStyle],
  };
  return (
    <GestureDetector gesture={gestures}>
      <View
        ref={surface}
        testID="stage"
        role="img"
        aria-label={t('stage.preview')}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          stage.setState({ size: { width: layout.width, height: layout.height } })
        }
        style={styles.surface}
        {...forBrowser}
      >
        <StageCanvas stage={stage} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
