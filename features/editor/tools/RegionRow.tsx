import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Label, Touchable } from '@/components';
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

export function RegionRow({ region: { id, enabled, source }, name, selected }: Props) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const item = { kind: 'blurRegions', id } as const;

  return (
    <View
      testID="blur-region"
      style={[optionStyles.card, styles.row, selected && optionStyles.chosen]}
    >
      <Touchable
        role="radio"
        selected={selected}
        onPress={() => editor.select(selected ? null : item)}
        style={styles.name}
      >
        <Icon name={source === 'auto' ? 'credit-card' : 'square'} size={18} tone="sage" />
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
        role="switch"
        selected={enabled}
        icon={enabled ? 'toggle-right' : 'toggle-left'}
        size={30}
        tone={enabled ? 'sage' : 'quiet'}
        label={t('editor.blur.toggle', { name })}
        onPress={() => editor.edit(changeItem(item, { enabled: !enabled }))}
      />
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
    gap: space.sm,
    paddingHorizontal: 12,
    borderRadius: radii.badge,
  },
  text: { flex: 1 },
});
