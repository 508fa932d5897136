import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Direction } from '@/components';
import { focusRing } from '@/components/focusRing';
import { Tint } from '@/components/Tint';
import { useAdjustable } from '@/components/useAdjustable';
import { useSlide, type SlideOptions } from '@/components/useSlide';
import { palette, radii, space } from '@/constants';
import { HoverDetector } from '@/hooks';
import { formatNumber } from '@/i18n';
import { DialScale, POINTS_PER_DEGREE } from './DialScale';

// React Native's types know only the cursors that iOS has.
const CURSOR = Platform.select<object>({ web: { cursor: 'ew-resize' } });

/** A scale of degrees that is dragged under a fixed needle. */
export function Dial({ label, ...options }: SlideOptions & { label: string }) {
  const slide = useSlide(options);
  const [hovered, setHovered] = useState(false);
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

  const { focused, props } = useAdjustable(slide, {
    label,
    valueText: `${formatNumber(slide.shown)}°`,
    range: options.range,
  });

  return (
    <Direction value="ltr">
      <HoverDetector onChange={setHovered}>
        <View testID="rotation-dial" {...props} style={[styles.dial, focused && focusRing]}>
          <GestureDetector gesture={pan} touchAction="pan-y">
            <View aria-hidden style={[styles.window, CURSOR]}>
              <View style={{ transform: [{ translateX: -slide.shown * POINTS_PER_DEGREE }] }}>
                <DialScale />
              </View>
              <View style={styles.fade} />
              <View style={styles.needle} />
            </View>
          </GestureDetector>
          <Tint hovered={hovered} pressed={slide.sliding} radius={radii.card} />
        </View>
      </HoverDetector>
    </Direction>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.card, backgroundColor: palette.page },
  window: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    paddingTop: space.md,
    paddingBottom: 12,
  },
  // The scale fades out at both ends, where a number would be cut in two.
  fade: {
    position: 'absolute',
    inset: 0,
    boxShadow: `inset 48px 0 16px -16px ${palette.page}, inset -48px 0 16px -16px ${palette.page}`,
  },
  needle: {
    position: 'absolute',
    top: space.sm,
    width: 4,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: palette.sageDeep,
  },
});
