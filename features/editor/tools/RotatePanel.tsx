import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { CommandButton, ValueField } from '@/components';
import { palette, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { useEditor } from '@/context/useEditor';
import { setFields } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { readNumber } from '@/domain/typedInput';
import { formatNumber } from '@/i18n';
import { Dial } from './Dial';
import { Hint } from './Hint';
import { Panel, type PanelProps } from './Panel';
import { useEditProps } from './useEditProps';

const setRotation = (rotationDeg: number) => setFields({ rotationDeg });

/** With the minus that keyboards type, so that the text can be edited. */
const formatDegrees = (degrees: number): string =>
  (degrees < 0 ? '-' : '') + formatNumber(Math.abs(degrees));

function AngleField({ saved }: { saved: number }) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const degrees = useEditor((state) => state.live?.rotationDeg ?? saved);
  return (
    <ValueField
      testID="rotation-field"
      label={t('editor.rotate.degrees')}
      value={degrees}
      format={formatDegrees}
      read={(text) => readNumber(text, RANGES.rotationDeg)}
      // The number pads of iOS and of its browsers have no minus.
      keyboardType={Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'}
      selectTextOnFocus
      onChange={(typed) => editor.edit(setRotation(typed), 'rotation')}
      onDone={editor.endBurst}
      style={styles.field}
    />
  );
}

export function RotatePanel({ project }: PanelProps) {
  const { t } = useTranslation();
  const { slider } = useEditProps();
  const { rotationDeg } = project.composition;

  return (
    <Panel>
      <View style={styles.line}>
        <AngleField saved={rotationDeg} />
        <CommandButton command="rotateLeft" style={styles.turn} />
        <CommandButton command="rotateRight" style={styles.turn} />
      </View>
      <Dial
        label={t('editor.rotate.dial')}
        range={RANGES.rotationDeg}
        value={rotationDeg}
        {...slider(setRotation)}
      />
      <Hint>{t('editor.rotate.hint')}</Hint>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  turn: { width: 64, borderWidth: 1, borderColor: palette.sage },
});
