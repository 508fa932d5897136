export interface Disposable {
  dispose(): void;
}

/** Hands a Skia object to the scope, which disposes of it on leaving. */
export type Own = <T extends Disposable>(held: T) => T;

/** Skia's memory is not the garbage collector's, so every temporary object lives in a scope. */
export function scoped<Result>(work: (own: Own) => Result): Result {
  const owned: Disposable[] = [];
  try {
    return work((held) => {
      owned.push(held);
      return held;
    });
  } finally {
    owned.reverse().forEach((held) => held.dispose());
  }
}
