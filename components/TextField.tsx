import { useEffect, useId, useRef, useState, type ComponentRef, type RefObject } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from '@/constants';
import type { KeyStroke } from '@/domain/keys';
import { HoverDetector } from '@/hooks/HoverDetector';
import { useFocusedKeys, type KeyClaim } from '@/hooks/useFocusedKeys';
import { reportTyping } from '@/hooks/useIsTyping';
import { useTextStyle } from '@/hooks/useTextStyle';
import { fieldRing } from './focusRing';
import { Label } from './Label';

const IN_BROWSER = Platform.OS === 'web';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'ref'> {
  label: string;
  error?: string;
  /** Replaces what Esc does, which is to leave the field. */
  onEscape?(): void;
  ref?: RefObject<TextFieldHandle | null>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  onEscape,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ref,
  style,
  ...rest
}: TextFieldProps) {
  const id = useId();
  const ownRef = useRef<TextFieldHandle>(null);
  const input = ref ?? ownRef;
  const [hovered, setHovered] = useState(false);
  const { fontFamily, fontSize } = useTextStyle('body');

  function claimEscape({ key, phase }: KeyStroke): KeyClaim {
    if (key !== 'Escape' || phase !== 'down') return;
    if (onEscape) onEscape();
    else input.current?.blur();
    return 'used';
  }
  const { focused, focusProps } = useFocusedKeys(claimEscape, {
    onBlur,
    onFocus(event) {
      // react-native-web selects after a timer, by when the first letters may have been typed.
      if (selectTextOnFocus && IN_BROWSER) (event.target as unknown as HTMLInputElement).select();
      onFocus?.(event);
    },
  });

  useEffect(() => {
    reportTyping(id, focused);
    return () => reportTyping(id, false);
  }, [id, focused]);

  return (
    <View style={[styles.field, style]}>
      <Label variant="control" tone="quiet">
        {label}
      </Label>
      <HoverDetector onChange={setHovered}>
        <TextInput
          ref={input}
          aria-label={label}
          {...(error ? { 'aria-invalid': true, 'aria-describedby': id } : {})}
          placeholderTextColor={palette.quiet}
          disableFullscreenUI
          {...rest}
          selectTextOnFocus={selectTextOnFocus && !IN_BROWSER}
          {...focusProps}
          style={[
            styles.input,
            { fontFamily, fontSize },
            hovered && styles.hovered,
            focused && fieldRing(error ? palette.danger : palette.sageDeep),
            Boolean(error) && styles.invalid,
          ]}
        />
      </HoverDetector>
      {error ? (
        <Label id={id} role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    color: palette.text,
  },
  hovered: { borderColor: palette.text },

  invalid: { borderColor: palette.danger },
});
