/** The browser makes no temporary files. */
export function removeLeftovers(): void {}
