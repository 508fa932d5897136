import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice, useOverlayOpen } from '@/components';
import { DropHighlight } from '@/components/DropHighlight';
import { palette, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { DropZone } from '@/context/input';
import { useEditor } from '@/context/useEditor';
import { useImport } from '@/context/useImport';
import { Failure } from '@/domain/failure';
import { describeFailure } from '@/i18n';
import { createStagePointer } from './pointer';
import { createStageStore } from './stageStore';
import { StageSurface } from './StageSurface';
import { StatusPill } from './StatusPill';
import { useStageCommands } from './useStageCommands';
import { ViewControls } from './ViewControls';

/** The canvas side of the editor. `active` is false while another screen covers it. */
export function Stage({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const app = useApp();
  const [stage] = useState(createStageStore);
  const [pointer] = useState(() => createStagePointer(app, stage));
  const [dropping, setDropping] = useState(false);
  const { importFiles } = useImport();
  const covered = useOverlayOpen();
  const loadFailure = useEditor((state) => state.failure);
  const failure = useStore(stage, (state) => state.failure) ?? loadFailure;
  useStageCommands(stage, pointer, active);

  return (
    <DropZone
      enabled={active && !covered}
      onHover={setDropping}
      onDrop={(files) => void importFiles(files)}
      style={styles.stage}
    >
      <StageSurface stage={stage} pointer={pointer} />
      <View style={[styles.floating, styles.top]}>
        <StatusPill />
      </View>
      <View style={[styles.floating, styles.bottom]}>
        <ViewControls stage={stage} />
      </View>
      {failure && (
        <View style={styles.failure}>
          <Notice tone="error" message={describeFailure(new Failure(failure))} />
        </View>
      )}
      {dropping && <DropHighlight label={t('stage.drop')} />}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minWidth: 0, minHeight: 0, overflow: 'hidden', backgroundColor: palette.chip },
  floating: { position: 'absolute', start: space.sm, end: space.sm, pointerEvents: 'box-none' },
  top: { top: space.md, alignItems: 'center' },
  bottom: { bottom: space.sm, alignItems: 'flex-end' },
  failure: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.page,
  },
});
