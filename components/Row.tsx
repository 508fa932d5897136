import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from '@/constants';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'onMenu' | 'selected' | 'disabled' | 'testID'
> {
  title: string;
  caption?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon's tile. */
  start?: ReactNode;
  /** Replaces the chevron. It lies outside the row's own target, so it can hold buttons. */
  end?: ReactNode;
  destructive?: boolean;
}

/** A settings row: plain without `onPress`, a radio when it is given `selected`. */
export function Row({ title, caption, value, icon, start, end, destructive, ...control }: Props) {
  const isRadio = control.selected !== undefined;
  const content = (
    <>
      {start ??
        (icon && (
          <View style={[styles.tile, destructive && styles.dangerTile]}>
            <Icon name={icon} size={22} tone={destructive ? 'danger' : 'sage'} />
          </View>
        ))}
      <View style={styles.words}>
        <View style={styles.text}>
          <Label weight="semibold" tone={destructive ? 'danger' : 'normal'}>
            {title}
          </Label>
          {caption ? (
            <Label variant="small" tone="quiet">
              {caption}
            </Label>
          ) : null}
        </View>
        {value ? (
          <Label variant="control" tone="sage" style={styles.value}>
            {value}
          </Label>
        ) : null}
      </View>
      {control.selected && <Icon name="check" tone="sage" />}
      {control.onPress && !isRadio && !end && <Icon name="chevron-right" tone="quiet" mirrored />}
    </>
  );

  return (
    <View style={styles.line}>
      {control.onPress ? (
        <Touchable {...control} role={isRadio ? 'radio' : 'button'} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View testID={control.testID} style={styles.row}>
          {content}
        </View>
      )}
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.card,
  },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.sageTint,
  },
  dangerTile: { backgroundColor: palette.dangerTint },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  end: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
});
