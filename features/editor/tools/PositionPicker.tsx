import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Direction, Touchable } from '@/components';
import { palette, space } from '@/constants';
import { setWatermark } from '@/domain/edits';
import { WATERMARK_POSITIONS, type Watermark } from '@/domain/project';
import { optionStyles } from './optionStyles';
import { useEditProps } from './useEditProps';

const PLACES: Record<Watermark['position'], ViewStyle> = {
  tl: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  tr: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  center: { justifyContent: 'center', alignItems: 'center' },
  bl: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  br: { justifyContent: 'flex-end', alignItems: 'flex-end' },
};

/** Each tile is a small canvas. The picture is never mirrored, so neither are they. */
export function PositionPicker({ value }: { value: Watermark['position'] }) {
  const { t } = useTranslation();
  const { option } = useEditProps();
  return (
    <Direction
      value="ltr"
      role="radiogroup"
      aria-label={t('editor.watermark.position')}
      style={styles.row}
    >
      {WATERMARK_POSITIONS.map((position) => {
        const name = t(`editor.watermark.positions.${position}`);
        const selected = position === value;
        return (
          <Touchable
            key={position}
            role="radio"
            label={name}
            tooltip={name}
            selected={selected}
            {...option(setWatermark({ position }))}
            style={[
              optionStyles.card,
              styles.tile,
              PLACES[position],
              selected && optionStyles.chosen,
            ]}
          >
            <View style={[styles.mark, selected && styles.chosenMark]} />
          </Touchable>
        );
      })}
    </Direction>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, height: 52, padding: 6 },
  mark: { width: 16, height: 10, borderRadius: 3, backgroundColor: palette.fieldEdge },
  chosenMark: { backgroundColor: palette.sageDeep },
});
