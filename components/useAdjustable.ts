import { Platform, type ViewProps } from 'react-native';
import type { KeyStroke } from '@/domain/keys';
import type { Range } from '@/domain/limits';
import { useCommands } from '@/hooks/useCommands';
import { useFocusedKeys, type KeyClaim } from '@/hooks/useFocusedKeys';
import type { useSlide } from './useSlide';

const STEPS_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};
const SHIFT_FACTOR = 10;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Options {
  label: string;
  valueText: string;
  range: Range;
  disabled?: boolean;
}

/** The keys, focus and screen-reader props of a slider or a dial. */
export function useAdjustable(
  slide: ReturnType<typeof useSlide>,
  { label, valueText, range, disabled = false }: Options,
): { focused: boolean; props: ViewProps } {
  useCommands({ cancel: { run: slide.cancel } }, { active: slide.sliding });

  function claimKey({ key, phase, shift, command }: KeyStroke): KeyClaim {
    const steps = STEPS_BY_KEY[key];
    if (!steps || command) return;
    if (phase === 'down') slide.moveBy(shift ? steps * SHIFT_FACTOR : steps);
    else slide.end();
    return 'used';
  }
  const { focused, focusProps } = useFocusedKeys(claimKey, { disabled, onBlur: slide.end });

  const props: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-disabled': disabled,
    // Phones take whole numbers only here, and speak the text.
    ...(Platform.OS === 'web' && {
      'aria-valuemin': range.min,
      'aria-valuemax': range.max,
      'aria-valuenow': slide.shown,
    }),
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      if (disabled) return;
      slide.moveBy(nativeEvent.actionName === 'increment' ? 1 : -1);
      slide.end();
    },
    tabIndex: disabled ? -1 : 0,
    ...focusProps,
  };
  return { focused, props };
}
