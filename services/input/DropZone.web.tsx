import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { carriesOutsideFiles, filesOf } from './dataTransfer';
import type { DropZoneProps } from './types';

export function DropZone({ style, children, enabled, onHover, onDrop }: DropZoneProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const handleHover = useEffectEvent(onHover);
  const handleDrop = useEffectEvent(onDrop);

  useEffect(() => {
    if (!enabled) return;
    const zone = view.current as unknown as HTMLElement;
    // A drag enters the next child before it leaves the last, so only leaving this one counts.
    let lastEntered: EventTarget | null = null;

    function setEntered(target: EventTarget | null) {
      if (Boolean(target) !== Boolean(lastEntered)) handleHover(Boolean(target));
      lastEntered = target;
    }

    function accept(event: DragEvent) {
      if (!carriesOutsideFiles(event.dataTransfer)) return;
      event.preventDefault();
      event.dataTransfer.dropEffect = 'copy';
      setEntered(event.target);
    }

    function leave(event: DragEvent) {
      if (event.target === lastEntered) setEntered(null);
    }

    function drop(event: DragEvent) {
      setEntered(null);
      if (event.defaultPrevented || !carriesOutsideFiles(event.dataTransfer)) return;
      event.preventDefault();
      handleDrop(filesOf(event.dataTransfer));
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    zone.addEventListener('dragenter', accept, { signal });
    zone.addEventListener('dragover', accept, { signal });
    zone.addEventListener('dragleave', leave, { signal });
    zone.addEventListener('drop', drop, { signal });
    return () => {
      listeners.abort();
      setEntered(null);
    };
  }, [enabled]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
