/** Expo starts workers from a blob, against which no relative address resolves. */
export const absolute = (path: string) => new URL(path, self.location.origin).href;
