import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components';
import { palette, space } from '@/constants';
import { RANGES } from '@/domain/limits';
import { formatNumber } from '@/i18n';

export const POINTS_PER_DEGREE = 4;
const DEGREES_PER_TICK = 3;
const DEGREES_PER_NUMBER = 15;

function every(step: number): number[] {
  const { min, max } = RANGES.rotationDeg;
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

/** Drawn once, with zero at its centre. A drag only moves it. */
export const DialScale = memo(function DialScale() {
  return (
    <View style={styles.scale}>
      <View style={styles.row}>
        {every(DEGREES_PER_TICK).map((degrees) => (
          <View
            key={degrees}
            style={[styles.tick, degrees % DEGREES_PER_NUMBER === 0 && styles.long]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {every(DEGREES_PER_NUMBER).map((degrees) => (
          <Label
            key={degrees}
            variant="caption"
            tone="quiet"
            centred
            maxFontSizeMultiplier={1.5}
            style={styles.number}
          >
            {formatNumber(degrees)}
          </Label>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scale: {
    alignItems: 'center',
    gap: 12,
    width: every(DEGREES_PER_NUMBER).length * DEGREES_PER_NUMBER * POINTS_PER_DEGREE,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  tick: {
    width: 1,
    height: space.sm,
    marginHorizontal: (DEGREES_PER_TICK * POINTS_PER_DEGREE - 1) / 2,
    backgroundColor: palette.fieldEdge,
  },
  long: { height: 20, backgroundColor: palette.text },
  number: { width: DEGREES_PER_NUMBER * POINTS_PER_DEGREE },
});
