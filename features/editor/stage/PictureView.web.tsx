// Phones share one graphics context among all Skia views. In the browser each view makes its own
// and compiles every shader again, so one view outlives the editor and is lent to each stage.
import { SkiaPictureView } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ViewHandle } from '@/hooks';
import type { SkPicture } from '@/render/skia';
import { recordPicture } from '@/render/stage/paintStage';

const holder = document.createElement('div');
holder.style.display = 'contents';
const root = createRoot(holder);
/** Takes the place of a picture that is about to be disposed of. */
const blank = recordPicture({ width: 1, height: 1 }, () => {});

function show(picture = blank): void {
  root.render(<SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />);
}

interface Props {
  picture?: SkPicture;
  style: StyleProp<ViewStyle>;
}

export function PictureView({ picture, style }: Props) {
  const place = useRef<ViewHandle>(null);
  useLayoutEffect(() => {
    (place.current as unknown as HTMLElement).append(holder);
    return () => {
      show();
      holder.remove();
    };
  }, []);
  useLayoutEffect(() => show(picture), [picture]);
  return <View ref={place} style={style} />;
}
