import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import {
  PointerType,
  useHoverGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useShiftKey } from '@/hooks';
import type { StagePointer } from './pointer';
import type { StageStore } from './stageStore';
import { STAGE_GETS_WHEEL } from './useWheel';

/** Without Reanimated, as the handlers read stores that live on the JavaScript thread. */
export function useStageGestures(stage: StageStore, pointer: StagePointer) {
  useEffect(() => useShiftKey.subscribe(pointer.follow), [pointer]);

  const press = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin({ x, y, pointerType }) {
      Keyboard.dismiss();
      pointer.down({ x, y }, pointerType === PointerType.TOUCH);
    },
    // A second finger means a pinch, so what the first one began is dropped.
    onTouchesDown: ({ numberOfTouches }) => numberOfTouches > 1 && pointer.cancel(),
    onTouchesUp: pointer.up,
    onActivate: ({ x, y }) => pointer.move({ x, y }),
    onUpdate: ({ x, y }) => pointer.move({ x, y }),
    onDeactivate: ({ canceled }) => (canceled ? pointer.cancel() : pointer.up()),
    onFinalize: pointer.cancel,
  });
  const twoFingerPan = usePanGesture({
    disableReanimated: true,
    minPointers: 2,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: !STAGE_GETS_WHEEL,
    onUpdate: ({ changeX, changeY }) => stage.pan({ x: changeX, y: changeY }),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      stage.zoom(scaleChange, { x: focalX, y: focalY }),
  });
  const hover = useHoverGesture({
    disableReanimated: true,
    onBegin: ({ x, y }) => pointer.hover({ x, y }),
    onUpdate: ({ x, y }) => pointer.hover({ x, y }),
    onFinalize: () => pointer.hover(null),
  });
  return useSimultaneousGestures(press, twoFingerPan, pinch, hover);
}
