import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components';
import { palette, radii } from '@/constants';
import { StoredImage } from '@/context/StoredImage';
import { centreOf, scaleBox, type Box } from '@/domain/geometry';
import type { Source } from '@/domain/project';
import { optionStyles } from './optionStyles';

const TILE_SIDE = 76;
const PICTURE_SIDE = 64;

interface Props {
  label: string;
  source: Source;
  bbox: Box;
  selected: boolean;
  onPress(): void;
  onHoverChange(hovered: boolean): void;
}

/** Crops the photo to the object. A Skia canvas each would use up the browser's WebGL contexts. */
export function ObjectTile({ source, bbox, ...control }: Props) {
  const { w, h } = scaleBox(bbox, source);
  const scale = PICTURE_SIDE / Math.max(w, h);
  const [width, height] = [source.width * scale, source.height * scale];
  const centre = centreOf(bbox);
  // Moved from the centre, which is the same place in both reading directions.
  const transform = [
    { translateX: (0.5 - centre.x) * width },
    { translateY: (0.5 - centre.y) * height },
  ];

  return (
    <Touchable
      {...control}
      role="checkbox"
      style={[optionStyles.card, styles.tile, control.selected && optionStyles.chosen]}
    >
      <View
        style={[
          styles.crop,
          { width: w * scale, height: h * scale },
          !control.selected && styles.dropped,
        ]}
      >
        <StoredImage path={source.previewPath} style={{ width, height, transform }} />
      </View>
      <View style={[styles.tick, control.selected && styles.ticked]}>
        {control.selected && <Icon name="check" size={14} tone="onFill" />}
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tile: { ...centred, width: TILE_SIDE, height: TILE_SIDE },
  crop: { ...centred, overflow: 'hidden', borderRadius: 4 },
  dropped: { opacity: 0.4 },
  tick: {
    ...centred,
    position: 'absolute',
    top: 2,
    end: 2,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: palette.fieldEdge,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  ticked: { borderColor: palette.surface, backgroundColor: palette.sageDeep },
});
