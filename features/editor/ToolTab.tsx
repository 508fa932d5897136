import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Icon, Label, Touchable } from '@/components';
import { COMMANDS } from '@/config/keymap';
import type { TOOLS } from '@/config/tools';
import { palette, radii, space } from '@/constants';
import { useCommand, useShortcutText } from '@/hooks';

interface Props {
  command: (typeof TOOLS)[number]['command'];
  selected: boolean;
  /** Four to a row, rather than as wide as its name. */
  tiled: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function ToolTab({ command, selected, tiled, onLayout }: Props) {
  const { t } = useTranslation();
  const { run } = useCommand(command);
  const name = t(`commands.${command}`);
  return (
    <Touchable
      role="tab"
      label={name}
      selected={selected}
      tooltip={name}
      shortcut={useShortcutText(command)}
      onPress={run}
      onLayout={onLayout}
      style={[styles.tab, tiled ? styles.tiled : styles.inRow]}
    >
      <View style={[styles.disc, selected && styles.sage]}>
        <Icon name={COMMANDS[command].icon} tone={selected ? 'onFill' : 'normal'} />
      </View>
      <Label
        variant="caption"
        weight={selected ? 'bold' : 'medium'}
        tone={selected ? 'sage' : 'quiet'}
        centred
      >
        {name}
      </Label>
      <View style={[styles.underline, selected && styles.sage]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 6,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
  },
  tiled: { minWidth: '25%' },
  inRow: { flexGrow: 1 },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.chip,
  },
  underline: { width: 32, height: 3, borderRadius: radii.pill },
  sage: { backgroundColor: palette.sage },
});
