import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants';
import type { KeyStroke } from '@/domain/keys';
import type { Anchor, ViewHandle } from '@/hooks/anchor';
import { HoverDetector } from '@/hooks/HoverDetector';
import { useFocusedKeys, type KeyClaim } from '@/hooks/useFocusedKeys';
import { focusRing } from './focusRing';
import { useTooltip } from './overlays/tooltip';
import { Tint } from './Tint';

interface TouchState {
  hovered: boolean;
  pressed: boolean;
  focused: boolean;
}

type Role = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab' | 'menuitem';
type Replaced = 'role' | 'style' | 'children' | 'disabled' | 'onPress' | 'onLongPress' | 'ref';

export interface TouchableProps extends Omit<PressableProps, Replaced> {
  role?: Role;
  /** Its accessible name, where its content does not say it. */
  label?: string;
  /** Checked, or for a tab selected. */
  selected?: boolean;
  disabled?: boolean;
  tooltip?: string;
  /** Shown in the tooltip. */
  shortcut?: string;
  /** Its background is a strong colour. */
  onFill?: boolean;
  ref?: Anchor;
  onPress?(anchor: Anchor): void;
  onLongPress?(anchor: Anchor): void;
  /** A long press or a right click. */
  onMenu?(anchor: Anchor): void;
  onHoverChange?(hovered: boolean): void;
  style?: StyleProp<ViewStyle> | ((state: TouchState) => StyleProp<ViewStyle>);
  children?: ReactNode | ((state: TouchState) => ReactNode);
}

function ariaState(role: Role, selected: boolean) {
  if (role === 'tab') return { 'aria-selected': selected };
  return role === 'button' || role === 'menuitem' ? {} : { 'aria-checked': selected };
}

/** The base of every control: its states, tooltip, keys and role. */
export function Touchable({
  role = 'button',
  label,
  selected = false,
  disabled = false,
  tooltip,
  shortcut,
  onFill,
  ref,
  onPress,
  onLongPress,
  onMenu,
  onHoverChange,
  onFocus,
  onBlur,
  style,
  children,
  ...rest
}: TouchableProps) {
  const ownRef = useRef<ViewHandle>(null);
  const anchor = ref ?? ownRef;
  const [pointedAt, setPointedAt] = useState(false);
  const longPressed = useRef(false);
  const hovered = pointedAt && !disabled;
  const hideTooltip = useTooltip(anchor, hovered ? tooltip : undefined, shortcut);

  const reportHover = useEffectEvent((now: boolean) => onHoverChange?.(now));
  useEffect(() => {
    if (!hovered) return;
    reportHover(true);
    return () => reportHover(false);
  }, [hovered]);

  function press() {
    hideTooltip();
    onPress?.(anchor);
  }

  function claimKey({ key, phase, repeat, command }: KeyStroke): KeyClaim {
    if (command || (key !== 'Enter' && key !== ' ')) return;
    if (repeat) return 'used';
    if (key === 'Enter' || role === 'button') return 'platform';
    if (phase === 'down') press();
    return 'used';
  }
  const { focused, focusProps } = useFocusedKeys(claimKey, { disabled, onFocus, onBlur });

  function onContextMenu(event: { preventDefault(): void }) {
    event.preventDefault();
    if (!disabled) onMenu?.(anchor);
  }

  const hold = onLongPress ?? onMenu;
  const styleFor = (pressed: boolean) =>
    typeof style === 'function' ? style({ hovered, pressed, focused }) : style;

  return (
    <HoverDetector onChange={setPointedAt}>
      <Pressable
        ref={anchor}
        role={role}
        aria-label={label}
        {...ariaState(role, selected)}
        {...(onMenu && { onContextMenu })}
        {...rest}
        disabled={disabled}
        onPress={press}
        onLongPress={
          hold &&
          (() => {
            longPressed.current = true;
            hold(anchor);
          })
        }
        onTouchStart={() => (longPressed.current = false)}
        // A browser would turn the lifted finger into a click on what has just opened under it.
        onTouchEnd={(event) => longPressed.current && event.preventDefault()}
        {...focusProps}
        style={({ pressed }) => [
          styles.base,
          styleFor(pressed),
          focused && focusRing,
          disabled && styles.disabled,
        ]}
      >
        {({ pressed }) => (
          <>
            <Tint
              hovered={hovered}
              pressed={pressed}
              onFill={onFill}
              radius={StyleSheet.flatten(styleFor(pressed))?.borderRadius}
            />
            {typeof children === 'function' ? children({ hovered, pressed, focused }) : children}
          </>
        )}
      </Pressable>
    </HoverDetector>
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  disabled: { opacity: 0.45 },
});
