import { useEffect, useEffectEvent } from 'react';
import { holdsCommandKey } from './commandKey';
import { filesOf } from './dataTransfer';
import { createKeyTracker } from './keyTracker';
import type { HardwareInputOptions } from './types';

const TEXT_INPUT_TYPES = ['text', 'search', 'number', 'tel', 'url', 'email', 'password'];
/** Safari's only sign on the key that ends a composition. */
const IME_KEY_CODE = 229;

const isTextField = (target: EventTarget | null) =>
  target instanceof HTMLTextAreaElement ||
  (target instanceof HTMLInputElement && TEXT_INPUT_TYPES.includes(target.type));

/** Left alone, the browser would leave the app to open the dropped file or link. */
function refuseStrayDrop(event: DragEvent) {
  const data = event.dataTransfer;
  if (!data || event.defaultPrevented) return;
  if (isTextField(event.target) && !data.types.includes('Files')) return;
  event.preventDefault();
  data.dropEffect = 'none';
}

export function useHardwareInput({ onKey, onPaste }: HardwareInputOptions): void {
  const handleKey = useEffectEvent(onKey);
  const handlePaste = useEffectEvent(onPaste);

  useEffect(() => {
    const keys = createKeyTracker((stroke) => handleKey(stroke));

    function forwardKey(event: KeyboardEvent) {
      if (event.isComposing || event.keyCode === IME_KEY_CODE) return;
      const used = keys.send({
        phase: event.type === 'keydown' ? 'down' : 'up',
        code: event.code,
        character: event.key,
        command: holdsCommandKey(event),
        shift: event.shiftKey,
        alt: event.altKey,
        repeat: event.repeat,
        typing: isTextField(event.target),
      });
      if (!used) return;
      event.preventDefault();
      event.stopPropagation();
    }

    function forwardPaste(event: ClipboardEvent) {
      if (isTextField(event.target)) return;
      event.preventDefault();
      handlePaste(filesOf(event.clipboardData));
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    // Captured, because react-native-web's TextInput stops key events from bubbling.
    window.addEventListener('keydown', forwardKey, { signal, capture: true });
    window.addEventListener('keyup', forwardKey, { signal, capture: true });
    window.addEventListener('blur', keys.releaseAll, { signal });
    window.addEventListener('paste', forwardPaste, { signal });
    window.addEventListener('dragover', refuseStrayDrop, { signal });
    window.addEventListener('drop', refuseStrayDrop, { signal });
    return () => listeners.abort();
  }, []);
}
