import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import { Platform, ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Chip, IconButton } from '@/components';
import { radii, space } from '@/constants';
import { clamp } from '@/domain/geometry';
import { useIsRtl } from '@/hooks';
import { Line } from './Line';

/** Room for the focus ring, which a scroll view would clip. */
const RING_ROOM = space.xs;

interface Props {
  label: string;
  showAllLabel: string;
  pills: readonly (ComponentProps<typeof Chip> & { id: string })[];
}

/** One scrolling row that keeps the chosen pill in view. It unfolds, since a mouse cannot swipe. */
export function PillStrip({ label, showAllLabel, pills }: Props) {
  const rtl = useIsRtl();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [unfolded, setUnfolded] = useState(false);
  const [places, setPlaces] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const place = places[pills.find((pill) => pill.selected)?.id ?? ''];

  useEffect(() => {
    if (!place || unfolded) return;
    const furthest = contentWidth - width;
    const x = clamp(place.x + (place.width - width) / 2, 0, furthest);
    // Right to left, browsers count from the right edge and phones still from the left.
    strip.current?.scrollTo({
      x: rtl && Platform.OS === 'web' ? x - furthest : x,
      animated: false,
    });
  }, [place, unfolded, width, contentWidth, rtl]);

  return (
    <View style={styles.line}>
      {unfolded ? (
        <Line role="radiogroup" aria-label={label} style={styles.all}>
          {pills.map(({ id, ...pill }) => (
            <Chip
              key={id}
              {...pill}
              onPress={(anchor) => {
                pill.onPress?.(anchor);
                setUnfolded(false);
              }}
              style={styles.pill}
            />
          ))}
        </Line>
      ) : (
        <ScrollView
          ref={strip}
          horizontal
          role="radiogroup"
          aria-label={label}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          style={styles.strip}
          contentContainerStyle={styles.row}
        >
          {pills.map(({ id, ...pill }) => (
            <Chip
              key={id}
              {...pill}
              onLayout={({ nativeEvent: { layout } }) =>
                setPlaces((known) => ({ ...known, [id]: layout }))
              }
              style={styles.pill}
            />
          ))}
        </ScrollView>
      )}
      <IconButton
        icon={unfolded ? 'chevron-up' : 'chevron-down'}
        label={showAllLabel}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  all: { flex: 1 },
  strip: { flex: 1, margin: -RING_ROOM },
  row: { gap: space.sm, padding: RING_ROOM },
  pill: { borderRadius: radii.pill },
});
