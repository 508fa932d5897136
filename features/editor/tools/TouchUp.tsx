import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SliderRow } from '@/components';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import { setFields } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { Hint } from './Hint';
import { Line } from './Line';
import { ModeButton } from './ModeButton';

export function TouchUp({ disabled, hasStrokes }: { disabled: boolean; hasStrokes: boolean }) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const mode = useEditor((state) => state.mode);
  const brushSize = useEditor((state) => state.brushSize);

  return (
    <View style={styles.stack}>
      <View role="group" aria-label={t('editor.subject.touchUp')} style={styles.row}>
        <Line style={styles.brushes}>
          <ModeButton
            mode="erase"
            icon="minus-circle"
            label={t('editor.subject.erase')}
            disabled={disabled}
          />
          <ModeButton
            mode="restore"
            icon="plus-circle"
            label={t('editor.subject.restore')}
            disabled={disabled}
          />
        </Line>
        <IconButton
          icon="trash-2"
          label={t('editor.subject.clear')}
          disabled={disabled || !hasStrokes}
          onPress={() => editor.edit(setFields({ strokes: [] }))}
        />
      </View>
      {(mode === 'erase' || mode === 'restore') && (
        <>
          <SliderRow
            label={t('editor.subject.brushSize')}
            range={RANGES.brushSize}
            value={brushSize}
            onCommit={(size) => editor.store.setState({ brushSize: size })}
          />
          <Hint>{t(`editor.subject.brushHint.${mode}`)}</Hint>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  brushes: { flex: 1 },
});
