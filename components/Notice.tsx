import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Button } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';

const LOOKS = {
  info: { icon: 'info', colour: palette.sageDeep, ground: palette.sageTint },
  warning: { icon: 'alert-triangle', colour: palette.text, ground: palette.cautionTint },
  error: { icon: 'alert-circle', colour: palette.danger, ground: palette.dangerTint },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof LOOKS;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({ message, tone = 'info', action, style, testID }: Props) {
  const { icon, colour, ground } = LOOKS[tone];
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: ground }, style]}>
      <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Icon name={icon} size={18} colour={colour} />
        <Label variant="control" weight="regular" style={styles.message}>
          {message}
        </Label>
      </View>
      {action && <Button variant="outline" label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: 12,
    borderRadius: radii.control,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  message: { flex: 1 },
});
