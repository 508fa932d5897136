import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, shadows, space, TOUCH_TARGET } from '@/constants';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';
import { Appear } from './Appear';
import { hideToast, type Toast } from './toast';

const LOOKS = {
  info: { icon: 'info', ground: palette.text, stayMs: 4000 },
  success: { icon: 'check-circle', ground: palette.success, stayMs: 3000 },
  error: { icon: 'alert-circle', ground: palette.danger, stayMs: 7000 },
} as const;

const STAY_WITH_ACTION_MS = 10_000;

export function ToastView({ toast }: { toast: Toast }) {
  const { message, kind = 'info', action } = toast;
  const { icon, ground, stayMs } = LOOKS[kind];
  const [held, setHeld] = useState(false);

  useEffect(() => {
    if (held) return;
    const timer = setTimeout(hideToast, toast.action ? STAY_WITH_ACTION_MS : stayMs);
    return () => clearTimeout(timer);
  }, [toast, stayMs, held]);

  return (
    <Appear
      by="fade"
      style={[styles.toast, { backgroundColor: ground }, !action && styles.passive]}
    >
      <Icon name={icon} size={18} tone="onFill" />
      <Label
        testID="toast"
        variant="subtitle"
        weight="semibold"
        tone="onFill"
        style={styles.message}
      >
        {message}
      </Label>
      {action && (
        <Touchable
          id="toast-action"
          onFill
          onFocus={() => setHeld(true)}
          onBlur={() => setHeld(false)}
          onHoverChange={setHeld}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Label variant="subtitle" weight="bold" tone="onFill" centred style={styles.actionText}>
            {action.label}
          </Label>
        </Touchable>
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: TOUCH_TARGET / 2,
    boxShadow: shadows.toast,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.sm },
  action: {
    justifyContent: 'center',
    maxWidth: '45%',
    marginEnd: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  actionText: { textDecorationLine: 'underline' },
});
