import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { KeyStroke } from '@/domain/keys';
import { clipboardImages } from './clipboardImages';
import { holdsCommandKey } from './commandKey';
import { createKeyTracker } from './keyTracker';
import type { HardwareInputOptions } from './types';

const isPaste = ({ phase, key, command, shift, alt, repeat }: KeyStroke) =>
  phase === 'down' && key === 'v' && command && !shift && !alt && !repeat;

function useInForeground(): boolean {
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => {
    const change = AppState.addEventListener('change', (to) => setInForeground(to === 'active'));
    return () => change.remove();
  }, []);
  return inForeground;
}

export function useHardwareInput({ onKey, onPaste, typing }: HardwareInputOptions): void {
  // The library's hidden view never takes the keys back by itself, so it is made anew.
  const listening = useInForeground() && !typing;
  const tracker = useRef<ReturnType<typeof createKeyTracker>>(null);

  const paste = useEffectEvent(onPaste);
  const handle = useEffectEvent((stroke: KeyStroke) => {
    const used = onKey(stroke);
    if (!used && isPaste(stroke)) void clipboardImages().then((files) => paste(files));
    return used;
  });

  useEffect(() => {
    if (!listening) return;
    const keys = createKeyTracker((stroke) => handle(stroke));
    tracker.current = keys;
    return () => {
      tracker.current = null;
      keys.releaseAll();
    };
  }, [listening]);

  useKeyEventListener(
    (event) =>
      tracker.current?.send({
        phase: event.eventType === 'press' ? 'down' : 'up',
        code: event.key,
        character: event.character ?? '',
        command: holdsCommandKey(event),
        shift: Boolean(event.shiftKey),
        alt: Boolean(event.altKey),
        repeat: Boolean(event.repeat),
        typing: false,
      }),
    {
      listenOnMount: listening,
      listenToRelease: true,
      captureModifiers: true,
      // Otherwise R reloads a development build.
      preventReload: true,
    },
  );
}
