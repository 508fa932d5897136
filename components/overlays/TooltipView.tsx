import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants';
import { Direction } from '../Direction';
import { Label } from '../Label';
import type { Tooltip } from './tooltip';
import { usePlacement } from './usePlacement';

export function TooltipView({ anchor, text, shortcut }: Tooltip) {
  const { position, onLayerLayout, onCardLayout } = usePlacement(anchor);
  return (
    <Direction value="ltr" onLayout={onLayerLayout} style={styles.layer}>
      <View role="tooltip" onLayout={onCardLayout} style={[styles.tooltip, position]}>
        <Label variant="small" weight="medium" tone="onFill" style={styles.text}>
          {text}
        </Label>
        {shortcut ? (
          <Label variant="small" style={styles.shortcut}>
            {shortcut}
          </Label>
        ) : null}
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'none' },
  tooltip: {
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: 300,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.badge,
    backgroundColor: palette.text,
  },
  text: { flexShrink: 1 },
  shortcut: { color: palette.track },
});
