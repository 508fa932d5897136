import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Direction } from '@/components';
import { focusRing } from '@/components/focusRing';
import { Tint } from '@/components/Tint';
import { useSlide, type SlideOptions } from '@/components/useSlide';
import { palette, radii, space } from '@/constants';
import { HoverDetector, useCommands, useFocusedKeys } from '@/hooks';
import { formatNumber } from '@/i18n';
import { DialScale, POINTS_PER_DEGREE } from './DialScale';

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
// React Native's types know only the cursors that iOS has.
const CURSOR = Platform.select<object>({ web: { cursor: 'ew-resize' } });

/** A scale of degrees that is dragged under a fixed needle. */
export function Dial({ label, ...options }: SlideOptions & { label: string }) {
  const slide = useSlide(options);
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const grabbedAt = useRef(0);

  const pan = usePanGesture({
    disableReanimated: true,
    // An upright drag scrolls the panel.
    activeOffsetX: [-2, 2],
    onActivate: () => {
      grabbedAt.current = options.value;
      slide.start();
    },
    onUpdate: ({ translationX }) =>
      slide.move(grabbedAt.current - translationX / POINTS_PER_DEGREE),
    onDeactivate: ({ canceled }) => (canceled ? slide.cancel() : slide.end()),
  });

  useCommands({ cancel: { run: slide.cancel } }, { active: slide.sliding });

  const keys = useFocusedKeys(({ key, phase, shift, command }) => {
    const steps = STEPS_BY_KEY[key];
    if (!steps || command) return;
    if (phase === 'down') slide.moveBy(shift ? steps * SHIFT_FACTOR : steps);
    else slide.end();
    return 'used';
  });

  return (
    <Direction value="ltr">
      <HoverDetector onChange={setHovered}>
        <View
          testID="rotation-dial"
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          // Phones take whole numbers only here, and speak the text.
          {...(Platform.OS === 'web' && {
            'aria-valuemin': options.range.min,
            'aria-valuemax': options.range.max,
            'aria-valuenow': slide.shown,
          })}
          aria-valuetext={`${formatNumber(slide.shown)}°`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            slide.moveBy(nativeEvent.actionName === 'increment' ? 1 : -1);
            slide.end();
          }}
          tabIndex={0}
          onFocus={() => {
            keys.onFocus();
            setFocused(true);
          }}
          onBlur={() => {
            keys.onBlur();
            setFocused(false);
            slide.end();
          }}
          style={[styles.dial, focused && focusRing]}
        >
          <Tint hovered={hovered} pressed={slide.sliding} radius={radii.card} />
          <GestureDetector gesture={pan} touchAction="pan-y">
            <View aria-hidden style={[styles.window, CURSOR]}>
              <View style={{ transform: [{ translateX: -slide.shown * POINTS_PER_DEGREE }] }}>
                <DialScale />
              </View>
              <View style={styles.needle} />
            </View>
          </GestureDetector>
        </View>
      </HoverDetector>
    </Direction>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.card, backgroundColor: palette.page },
  window: { alignItems: 'center', overflow: 'hidden', paddingTop: space.md, paddingBottom: 12 },
  needle: {
    position: 'absolute',
    top: space.sm,
    width: 4,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: palette.sageDeep,
  },
});
