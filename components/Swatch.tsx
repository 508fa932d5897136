import { StyleSheet, View } from 'react-native';
import { colorKit } from 'reanimated-color-picker';
import { palette, radii } from '@/constants';
import { TRANSPARENT, type Colour } from '@/domain/project';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const SIDE = 34;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  colour: Colour;
  icon?: IconName;
}

export function Swatch({ colour, icon, label, selected, ...rest }: Props) {
  const clear = colour === TRANSPARENT;
  const mark = icon ?? (selected ? 'check' : undefined);
  return (
    <Touchable
      role="radio"
      {...rest}
      label={label}
      tooltip={label}
      selected={selected}
      style={[styles.swatch, selected && styles.selected]}
    >
      <View style={[styles.fill, { backgroundColor: colour }]}>
        {clear && <View style={[styles.check, styles.firstCheck]} />}
        {clear && <View style={[styles.check, styles.secondCheck]} />}
        {mark && (
          <Icon
            name={mark}
            size={18}
            tone={!clear && colorKit.isDark(colour) ? 'onFill' : 'normal'}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: { borderColor: palette.sage },
  fill: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    borderRadius: radii.control,
  },
  check: { position: 'absolute', width: '50%', height: '50%', backgroundColor: palette.track },
  firstCheck: { top: 0, start: 0 },
  secondCheck: { bottom: 0, end: 0 },
});
