import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '@/constants';
import type { ViewHandle } from '@/hooks/anchor';
import { useWideLayout } from '@/hooks/useWideLayout';
import { focusRing } from '../focusRing';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

export interface MenuEntry {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  /** Ticks the current choice. */
  selected?: boolean;
}

interface Props {
  entry: MenuEntry;
  /** The arrow keys are on it. */
  current: boolean;
  onFocus(): void;
  onPress(): void;
}

export function MenuItem({
  entry: { label, icon, destructive, selected },
  current,
  ...events
}: Props) {
  const ref = useRef<ViewHandle>(null);
  const wide = useWideLayout();
  useEffect(() => {
    if (current) ref.current?.focus();
  }, [current]);

  return (
    <Touchable
      {...events}
      ref={ref}
      role="menuitem"
      label={label}
      {...(selected && { 'aria-current': true })}
      style={[styles.item, !wide && styles.roomy, current && focusRing]}
    >
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'sage'} />}
      <Label tone={destructive ? 'danger' : 'normal'} style={styles.text}>
        {label}
      </Label>
      {selected && <Icon name="check" tone="sage" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  roomy: { paddingVertical: space.md },
  text: { flex: 1 },
});
