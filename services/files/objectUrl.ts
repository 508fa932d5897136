export function objectUrl(blob: Blob): { uri: string; release(): void } {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
