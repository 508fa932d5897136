import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useOverlayOpen } from '@/components';
import { useApp } from '@/context/AppContext';
import { useIsRtl } from '@/hooks';
import type { SkPicture } from '@/render/skia';
import { startPaintLoop } from './paintLoop';
import { PictureView } from './PictureView';
import type { StageStore } from './stageStore';

/** The only component that renders on each frame of a drag. */
export function StageCanvas({ stage }: { stage: StageStore }) {
  const app = useApp();
  const [picture, setPicture] = useState<SkPicture>();
  const alive = useRef<SkPicture[]>([]);
  const reading = useIsRtl() ? 'rtl' : 'ltr';
  const still = useReducedMotion();
  // Behind the export sheet, a wipe would only slow the file that the seller is waiting for.
  const covered = useOverlayOpen();
  const wipe = useEffectEvent(() => (still || covered ? 'none' : reading));

  useEffect(
    () =>
      startPaintLoop(
        app,
        stage,
        () => wipe(),
        (next) => {
          alive.current.push(next);
          setPicture(next);
        },
      ),
    [app, stage],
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

  return <PictureView picture={picture} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
