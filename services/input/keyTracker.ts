import type { KeyStroke } from '@/domain/keys';
import { normaliseKey, type RawKey } from './normaliseKey';

/** Gives every `down` an `up` with the same key, so that a held shortcut cannot stick. */
export function createKeyTracker(onKey: (stroke: KeyStroke) => boolean) {
  const held = new Map<string, KeyStroke>();

  function release(matches: (stroke: KeyStroke) => boolean) {
    for (const [code, stroke] of held) {
      if (!matches(stroke)) continue;
      held.delete(code);
      onKey({ ...stroke, phase: 'up', command: false, shift: false, alt: false, repeat: false });
    }
  }

  return {
    /** Returns true when the app used the key. */
    send(raw: RawKey): boolean {
      const typed = normaliseKey(raw);
      const key = raw.phase === 'up' || raw.repeat ? held.get(raw.code)?.key : undefined;
      const stroke = { ...typed, key: key ?? typed.key };
      if (stroke.phase === 'down') held.set(raw.code, stroke);
      else held.delete(raw.code);
      // macOS reports no release for keys let go under Cmd.
      if (stroke.phase === 'up' && stroke.key === 'Meta') {
        release((other) => other.command && other.key !== 'Shift');
      }
      return onKey(stroke);
    },
    releaseAll: () => release(() => true),
  };
}
