import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMAND_GROUPS, COMMAND_IDS, COMMANDS } from '@/config/keymap';
import { palette, radii, space } from '@/constants';
import { bindingText, useCommandKeyLabel } from '@/hooks/useShortcutText';
import { i18n } from '@/i18n';
import { Label } from './Label';
import { openSheet } from './overlays/openSheet';
import { Section } from './Section';

const KEYS_SHOWN = 2;

export function ShortcutList() {
  const { t } = useTranslation();
  const commandKey = useCommandKeyLabel();
  return (
    <View style={styles.groups}>
      {COMMAND_GROUPS.map((group) => (
        <Section key={group} title={t(`commands.groups.${group}`)} style={styles.group}>
          {COMMAND_IDS.filter((id) => COMMANDS[id].group === group).map((id) => (
            <View key={id} accessible style={styles.line}>
              <Label variant="control" weight="regular" style={styles.name}>
                {t(`commands.${id}`)}
              </Label>
              {COMMANDS[id].keys.slice(0, KEYS_SHOWN).map((binding, index) => (
                <Label key={index} variant="small" weight="medium" centred style={styles.cap}>
                  {bindingText(binding, commandKey)}
                </Label>
              ))}
            </View>
          ))}
          {group === 'selection' && (
            <Label variant="small" tone="quiet">
              {t('commands.moveHint')}
            </Label>
          )}
        </Section>
      ))}
      {/* Keeps a short last line in the columns above it. */}
      <View style={styles.group} />
    </View>
  );
}

export const showShortcuts = (): Promise<void> =>
  openSheet({
    id: 'shortcuts',
    testID: 'shortcuts',
    title: i18n.t('commands.shortcuts'),
    width: 1000,
    readOnly: true,
    render: () => <ShortcutList />,
  });

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.lg },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  name: { flexGrow: 1, flexBasis: 100 },
  cap: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: radii.badge,
    backgroundColor: palette.page,
  },
});
