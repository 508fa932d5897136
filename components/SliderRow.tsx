import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { palette, radii, space, TOUCH_TARGET } from '@/constants';
import { HoverDetector } from '@/hooks/HoverDetector';
import { trackPointerProps } from '@/hooks/trackPointerProps';
import { formatNumber } from '@/i18n';
import { Direction } from './Direction';
import { focusRing } from './focusRing';
import { Label } from './Label';
import { Tint } from './Tint';
import { useAdjustable } from './useAdjustable';
import { useSlide, type SlideOptions } from './useSlide';

interface Props extends SlideOptions {
  label: string;
  /** Follows the number: `%`, `°`, `px`. */
  unit?: string;
  disabled?: boolean;
  testID?: string;
}

export function SliderRow({ label, unit = '', disabled = false, testID, ...options }: Props) {
  const { min, max, step } = options.range;
  const slide = useSlide(options);
  const [hovered, setHovered] = useState(false);
  const valueText = `${formatNumber(slide.shown)}${unit.replace(/^\p{L}/u, ' $&')}`;

  const { focused, props } = useAdjustable(slide, {
    label,
    valueText,
    range: options.range,
    disabled,
  });

  const pointer = disabled
    ? {}
    : trackPointerProps({ ...slide, move: (share) => slide.move(min + share * (max - min)) });
  // The library takes a value of 0 for none, so it is given notches that count from 1.
  const notchOf = (value: number) => Math.round((value - min) / step) + 1;

  return (
    <View style={disabled && styles.disabled}>
      <View aria-hidden aria-disabled={disabled} style={styles.head}>
        <Label variant="control" tone="quiet" style={styles.name}>
          {label}
        </Label>
        <Label variant="control" weight="semibold">
          {valueText}
        </Label>
      </View>
      <Direction value="ltr">
        <HoverDetector onChange={setHovered}>
          <View
            {...pointer}
            {...props}
            testID={testID}
            style={[styles.track, pointer.style, focused && focusRing]}
          >
            <Tint hovered={hovered && !disabled} pressed={slide.sliding} radius={radii.pill} />
            <View aria-hidden style={styles.drawn}>
              <Slider
                tapToSeek
                disabled={disabled}
                minimumValue={1}
                maximumValue={notchOf(max)}
                step={1}
                value={notchOf(slide.shown)}
                onSlidingStart={slide.start}
                onValueChange={(notch) => slide.move(min + (notch - 1) * step)}
                onSlidingComplete={(notch) => {
                  slide.move(min + (notch - 1) * step);
                  slide.end();
                }}
                minimumTrackTintColor={palette.sage}
                maximumTrackTintColor={palette.track}
                thumbTintColor={palette.sage}
                style={styles.slider}
              />
            </View>
          </View>
        </HoverDetector>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  track: { borderRadius: radii.pill },
  drawn: { pointerEvents: Platform.OS === 'web' ? 'none' : 'auto' },
  slider: { height: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});
