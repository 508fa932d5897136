import type { Disposable } from './scope';

/** A cache in which a part lives for as long as each round asks for it. */
export function createParts() {
  const parts = new Map<string, Disposable>();
  const wanted = new Set<string>();

  function keep<T extends Disposable>(key: string, make: () => T): T {
    if (!parts.has(key)) parts.set(key, make());
    wanted.add(key);
    return parts.get(key) as T;
  }

  async function load<T extends Disposable>(key: string, make: () => Promise<T>): Promise<T> {
    const part = (parts.get(key) as T | undefined) ?? (await make());
    return keep(key, () => part);
  }

  /** Keeps a part through this round if it exists. */
  function spare(key: string): void {
    wanted.add(key);
  }

  /** Ends a round, and disposes of what it did not ask for. */
  function sweep(): void {
    for (const [key, part] of parts) {
      if (wanted.has(key)) continue;
      part.dispose();
      parts.delete(key);
    }
    wanted.clear();
  }

  function clear(): void {
    wanted.clear();
    sweep();
  }

  return { keep, load, spare, sweep, clear };
}
