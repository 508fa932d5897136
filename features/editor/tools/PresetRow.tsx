import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Touchable } from '@/components';
import { palette, space } from '@/constants';
import { presetName } from '@/context/presetNames';
import { limitSize } from '@/domain/geometry';
import type { Preset } from '@/domain/project';
import { formatNumber } from '@/i18n';
import { optionStyles } from './optionStyles';

const OUTLINE_SIDE = 28;

interface Props {
  preset: Preset;
  selected: boolean;
  onPress(): void;
  onHoverChange(hovered: boolean): void;
}

export function PresetRow({ preset, ...control }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...control}
      role="radio"
      testID={`preset-${preset.id}`}
      style={[optionStyles.card, styles.row, control.selected && optionStyles.chosen]}
    >
      <View style={styles.tile}>
        <View style={[styles.outline, limitSize(preset, OUTLINE_SIDE)]} />
      </View>
      <View style={styles.words}>
        <Label variant="subtitle" weight="semibold">
          {presetName(preset, t)}
        </Label>
        <Label variant="caption" tone="quiet">
          {t('export.pixels', {
            width: formatNumber(preset.width),
            height: formatNumber(preset.height),
          })}
        </Label>
      </View>
      {control.selected && <Icon name="check" size={18} tone="sage" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  tile: { width: OUTLINE_SIDE, alignItems: 'center' },
  outline: {
    borderWidth: 1.5,
    borderColor: palette.sage,
    borderRadius: 3,
    backgroundColor: palette.sageTintStrong,
  },
  words: { flex: 1 },
});
