import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useApp } from '@/context/AppContext';
import { useIsRtl } from '@/hooks';
import type { SkPicture } from '@/render/skia';
import { startPaintLoop } from './paintLoop';
import type { StageStore } from './stageStore';

/** The only component that renders on each frame of a drag. */
export function StageCanvas({ stage }: { stage: StageStore }) {
  const app = useApp();
  const [picture, setPicture] = useState<SkPicture>();
  const alive = useRef<SkPicture[]>([]);
  const reading = useIsRtl() ? 'rtl' : 'ltr';
  const wipe = useReducedMotion() ? 'none' : reading;

  useEffect(
    () =>
      startPaintLoop(app, stage, wipe, (next) => {
        alive.current.push(next);
        setPicture(next);
      }),
    [app, stage, wipe],
  );

  // The view has taken this picture by now, so those before it can go.
  useEffect(() => {
    const outdated = picture ? alive.current.splice(0, alive.current.indexOf(picture)) : [];
    outdated.forEach((old) => old.dispose());
  }, [picture]);

  useEffect(() => {
    const pictures = alive.current;
    return () => pictures.splice(0).forEach((old) => old.dispose());
  }, []);

  return <SkiaPictureView picture={picture} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
