import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Label, Touchable } from '@/components';
import { radii, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { changeItem, removeItem } from '@/domain/items';
import type { BlurRegion } from '@/domain/project';
import { optionStyles } from './optionStyles';

interface Props {
  region: BlurRegion;
  name: string;
  selected: boolean;
}

export function RegionRow({ region: { id, enabled }, name, selected }: Props) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const item = { kind: 'blurRegions', id } as const;

  return (
    <View
      testID="blur-region"
      style={[optionStyles.card, styles.row, selected && optionStyles.chosen]}
    >
      <IconButton
        role="switch"
        selected={enabled}
        icon={enabled ? 'check-square' : 'square'}
        size={22}
        tone={enabled ? 'sage' : 'quiet'}
        label={t('editor.blur.toggle', { name })}
        onPress={() => editor.edit(changeItem(item, { enabled: !enabled }))}
      />
      <Touchable
        role="radio"
        selected={selected}
        onPress={() => editor.select(selected ? null : item)}
        style={styles.name}
      >
        <Label
          variant="subtitle"
          weight="medium"
          tone={enabled ? 'normal' : 'quiet'}
          style={styles.text}
        >
          {name}
        </Label>
      </Touchable>
      <IconButton
        icon="trash-2"
        label={t('editor.blur.delete', { name })}
        onPress={() => editor.edit(removeItem(item))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.badge,
  },
  text: { flex: 1 },
});
